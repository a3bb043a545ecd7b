import {logOutput} from '../outputLog';

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(null),
    });
    input.click();
  });

/** The files service over the browser's downloads and file chooser. */
const browserFiles = {
  exportFile: async (fileName, textChunks) => {
    const parts = [];
    for (const chunk of textChunks) {
      // Like the phone's appendFile, this lets the progress bar paint.
      parts.push(await new Blob([chunk]).arrayBuffer());
    }
    const url = URL.createObjectURL(new Blob(parts));
    Object.assign(document.createElement('a'), {
      href: url,
      download: fileName,
    }).click();
    logOutput({title: fileName, url});
    return 'saved';
  },

  pickTextFile: async maxByteCount => {
    const file = await chooseFile();
    if (file?.size > maxByteCount) {
      throw Object.assign(new Error(`${file.name} exceeds maxByteCount`), {
        code: 'fileTooLarge',
      });
    }
    return file && file.text();
  },

  deleteExports: async () =>
    logOutput({title: 'Deleted', text: 'The exports directory'}),
};

export default browserFiles;
