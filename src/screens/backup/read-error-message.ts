import { MAX_BACKUP_MEGABYTES } from '../../core/backup/backup-archive';
import { BackupError } from '../../core/backup/backup-error';

/** Tells the user why a file was refused, and what to do. */
export function getReadErrorMessage(error: Error): string {
  if (!(error instanceof BackupError))
    return 'This file couldn’t be opened. Check that your phone has free space, then try again.';

  switch (error.code) {
    case 'empty':
      return 'This file is empty. Try another copy of your backup.';
    case 'notZip':
      return 'This isn’t a zip file. Choose the file that you exported from this app.';
    case 'truncated':
      return 'This file is incomplete or damaged. Try another copy of your backup.';
    case 'corrupt':
      return 'This file is damaged. Try another copy of your backup.';
    case 'tooLarge':
      return `This file is too large. A backup holds at most ${MAX_BACKUP_MEGABYTES} MB.`;
    case 'notBackup':
      return 'This zip file isn’t a Christian Life Planner backup.';
    case 'multipleBackups':
      return 'This zip file holds more than one backup. Choose a file with just one.';
    case 'newerSchema':
      return 'Update the app to import this file';
    case 'invalidJson':
      return `This backup can’t be read: ${error.location} isn’t JSON saved as UTF-8. Try the original file.`;
    case 'invalidData':
      return `This backup has an error at ${error.location}. Try the original file.`;
  }
}
