import * as fileSystem from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import filesService from './filesService';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const listPaths = prefix =>
    [...mockFiles.keys()].filter(
      path => path === prefix || path.startsWith(`${prefix}/`),
    );
  return {
    DocumentDirectoryPath: '/My Documents',
    mkdir: jest.fn(),
    exists: async path => listPaths(path).length > 0,
    readdir: async path =>
      listPaths(path).map(filePath => filePath.split('/').at(-1)),
    stat: async path => ({size: mockFiles.get(path).length}),
    unlink: async path =>
      listPaths(path).forEach(filePath => mockFiles.delete(filePath)),
    writeFile: async (path, text) => mockFiles.set(path, text),
    appendFile: jest.fn(async (path, text) =>
      mockFiles.set(path, mockFiles.get(path) + text),
    ),
    moveFile: async (source, target) =>
      mockFiles.set(target, mockFiles.get(source)).delete(source),
  };
});

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  types: {allFiles: '*/*'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};

const listExports = () => fileSystem.readdir('/My Documents/exports');

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  saveDocuments.mockResolvedValue([{error: null}]);
});

describe('exportFile', () => {
  test('writes the chunks to one file', async () => {
    expect(await filesService.exportFile('a.json', ['{', '}'])).toBe('saved');
    expect([...mockFiles]).toEqual([['/My Documents/exports/a.json', '{}']]);
  });

  test('excludes the directory from iCloud backups', async () => {
    await filesService.exportFile('a.json', []);

    expect(fileSystem.mkdir).toHaveBeenCalledWith('/My Documents/exports', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('offers a copy by its percent-encoded URI', async () => {
    await filesService.exportFile('a.csv', []);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///My%20Documents/exports/a.csv'],
      fileName: 'a.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('retains only the newest three backups, and no CSV', async () => {
    for (const fileName of ['1.json', '2.json', '3.json', '4.json', '5.csv']) {
      await filesService.exportFile(fileName, []);
    }

    expect(await listExports()).toEqual(['2.json', '3.json', '4.json']);
  });

  test('resolves to cancelled when the user closes the dialog', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await filesService.exportFile('a.json', [])).toBe('cancelled');
  });

  test('rejects when the dialog reports an error in its result', async () => {
    saveDocuments.mockResolvedValue([{error: 'No space'}]);

    await expect(filesService.exportFile('a.json', [])).rejects.toThrow(
      'No space',
    );
  });

  test('leaves no partial file after a failed write', async () => {
    fileSystem.appendFile.mockRejectedValueOnce(new Error('No space'));

    await expect(filesService.exportFile('a.json', ['{'])).rejects.toThrow(
      'No space',
    );
    expect(await listExports()).toEqual([]);
  });
});

describe('pickTextFile', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{uri: 'content://1', size: 4}]);
    keepLocalCopy.mockImplementation(async () => {
      mockFiles.set('/My Cache/import.txt', 'a,45');
      return [{status: 'success', localUri: 'file:///My%20Cache/import.txt'}];
    });
    jest.spyOn(global, 'fetch').mockResolvedValue({text: async () => 'a,45'});
  });

  test('resolves to the text and leaves no local copy', async () => {
    expect(await filesService.pickTextFile(4)).toBe('a,45');
    expect(mockFiles.size).toBe(0);
  });

  test('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await filesService.pickTextFile(4)).toBeNull();
  });

  test.each([4, null])(
    'refuses a large file unread when its reported size is %p',
    async size => {
      pick.mockResolvedValue([{uri: 'content://1', size}]);

      await expect(filesService.pickTextFile(3)).rejects.toMatchObject({
        code: 'fileTooLarge',
      });
      expect(fetch).not.toHaveBeenCalled();
    },
  );

  test('rejects when the copy reports an error in its result', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Offline'}]);

    await expect(filesService.pickTextFile(4)).rejects.toThrow('Offline');
  });

  test('does not take a file that iOS cannot decode for a cancellation', async () => {
    fetch.mockResolvedValue({text: async () => null});

    expect(await filesService.pickTextFile(4)).toBe('\uFFFD');
  });
});

test('deleteExports removes the exported files', async () => {
  await filesService.exportFile('a.json', []);

  await filesService.deleteExports();

  expect(mockFiles.size).toBe(0);
});
