import FileError from '~domain/FileError';
import {formatMegabytes} from '~domain/limits';

/** Returns the cause of a failed pick or parse in the user's words. */
const describeFileError = (error, maxByteCount) => {
  if (error instanceof FileError) {
    return error.message;
  }
  return error.code === 'fileTooLarge'
    ? `This file is over the ${formatMegabytes(maxByteCount)} limit.`
    : "This file couldn't be read.";
};

export default describeFileError;
