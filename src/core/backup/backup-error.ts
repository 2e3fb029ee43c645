export type BackupErrorCode =
  | 'empty'
  | 'notZip'
  | 'truncated'
  | 'corrupt'
  | 'tooLarge'
  | 'notBackup'
  | 'multipleBackups'
  | 'newerSchema'
  | 'invalidJson'
  | 'invalidData';

interface BackupErrorOptions extends ErrorOptions {
  /** Where in the backup the error is, such as `data.json` or `JournalEntry[3].date`. */
  location?: string;
}

/** A file was refused before anything was written. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly location: string | undefined;

  constructor(code: BackupErrorCode, message: string, { location, ...options }: BackupErrorOptions = {}) {
    super(location === undefined ? message : `${location}: ${message}`, options);
    this.code = code;
    this.location = location;
  }
}
