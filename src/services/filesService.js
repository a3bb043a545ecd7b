import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

const EXPORT_DIRECTORY = `${DocumentDirectoryPath}/exports`;
const RETAINED_BACKUP_COUNT = 3;

const isBackupFile = fileName => fileName.endsWith('.json');

const isCancellation = error =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

const deleteIfPresent = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

// react-native-fs encodes text in JavaScript, so one large write would need
// many times the file's size in memory.
const writeChunks = async (path, textChunks) => {
  const temporaryPath = `${path}.partial`;
  await writeFile(temporaryPath, '');
  for (const chunk of textChunks) {
    await appendFile(temporaryPath, chunk);
  }
  // iOS refuses to move a file onto an existing one.
  await deleteIfPresent(path);
  await moveFile(temporaryPath, path);
};

/** Deletes all but the newest backups, whose names sort by date. */
const pruneExports = async () => {
  const fileNames = await readdir(EXPORT_DIRECTORY);
  const retainedNames = fileNames
    .filter(isBackupFile)
    .sort()
    .slice(-RETAINED_BACKUP_COUNT);
  const staleNames = fileNames.filter(
    fileName => !retainedNames.includes(fileName),
  );
  await Promise.all(
    staleNames.map(fileName => unlink(`${EXPORT_DIRECTORY}/${fileName}`)),
  );
};

const showSaveDialog = async (path, fileName) => {
  const [{error}] = await saveDocuments({
    sourceUris: [`file://${encodeURI(path)}`],
    fileName,
    mimeType: isBackupFile(fileName) ? 'application/json' : 'text/csv',
    copy: true,
  });
  if (error) {
    throw new Error(`saveDocuments failed for ${fileName}: ${error}`);
  }
};

const assertSizeLimit = (byteCount, maxByteCount) => {
  if (byteCount > maxByteCount) {
    const message = `The file size ${byteCount} exceeds maxByteCount ${maxByteCount}`;
    throw Object.assign(new Error(message), {code: 'fileTooLarge'});
  }
};

const readDocument = async (uri, maxByteCount) => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import.txt'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    // Some document providers report no size.
    assertSizeLimit((await stat(path)).size, maxByteCount);
    // React Native reads a file URI from disk and decodes it natively.
    const response = await fetch(copy.localUri);
    // For bytes that are not UTF-8, iOS returns no text where Android returns
    // U+FFFD.
    return (await response.text()) ?? '\uFFFD';
  } finally {
    await unlink(path);
  }
};

const filesService = {
  /**
   * Writes the iterable `textChunks` and resolves to "saved" or "cancelled".
   */
  exportFile: async (fileName, textChunks) => {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    try {
      await writeChunks(path, textChunks);
      await showSaveDialog(path, fileName);
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) {
        return 'cancelled';
      }
      throw error;
    } finally {
      await pruneExports();
    }
  },

  /**
   * Resolves to the text of the picked file, or null if the user cancels.
   * Rejects with code "fileTooLarge" above `maxByteCount`.
   */
  pickTextFile: async maxByteCount => {
    try {
      // Providers mislabel JSON and CSV files, so the caller checks the
      // content.
      const [{uri, size}] = await pick({type: [types.allFiles]});
      assertSizeLimit(size, maxByteCount);
      return await readDocument(uri, maxByteCount);
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },

  deleteExports: () => deleteIfPresent(EXPORT_DIRECTORY),
};

export default filesService;
