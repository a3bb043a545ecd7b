/**
 * A file or pasted text that is refused. `message` gives the cause in the
 * user's words.
 */
export default class FileError extends Error {
  constructor(message) {
    super(message);
    this.name = 'FileError';
  }
}
