import { useProgressAction } from './use-progress-action';
import { MAX_BACKUP_MEGABYTES } from '../../core/backup/backup-archive';
import { BackupError } from '../../core/backup/backup-error';
import { exportBackup, type ExportedBackup } from '../../core/backup/backup-export';
import { recordExport } from '../../core/backup/export-reminder';
import { useServices } from '../../hooks/use-services';
import { showToast } from '../../ui/toast';

/** Resolves to true when the file is known to be kept. */
type ExportTarget = (backup: ExportedBackup) => Promise<boolean>;

interface BackupExport {
  /** Null when no export is running. */
  percent: number | null;
  exportToShareSheet: () => void;
  /** Null where the share sheet can save to a directory. */
  exportToDirectory: (() => void) | null;
}

export function useBackupExport(): BackupExport {
  const services = useServices();
  const { dialogs, journalLock, files } = services;
  const { saveZipToDirectory } = files;

  const { start, percent } = useProgressAction(
    async (onProgress, sendToTarget: ExportTarget) => {
      if (!(await journalLock.authorize('Export your data'))) return;
      const backup = await exportBackup(services, onProgress);
      if (!(await sendToTarget(backup))) return;
      await recordExport(services, backup.exportedAt);
      showToast('Your data is exported');
    },
    {
      errorMessage: (error) =>
        error instanceof BackupError
          ? `Your data is over ${MAX_BACKUP_MEGABYTES} MB, more than one backup can hold.`
          : 'The export didn’t finish. Check that your phone has free space, then try again.',
    },
  );

  async function sendToShareSheet({ fileName, bytes }: ExportedBackup): Promise<boolean> {
    await files.shareZip(fileName, bytes);
    const answer = await dialogs.showDialog({
      title: 'Did you keep the file?',
      message: 'The app can’t tell whether it was saved or sent.',
      actions: [{ value: 'kept', label: 'Yes, I kept it' }],
      cancelLabel: 'Not yet',
    });
    return answer === 'kept';
  }

  return {
    percent,
    exportToShareSheet: () => start(sendToShareSheet),
    exportToDirectory:
      saveZipToDirectory && (() => start(({ fileName, bytes }) => saveZipToDirectory(fileName, bytes))),
  };
}
