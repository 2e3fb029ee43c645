import { useEffect } from 'react';

import { scheduleExportReminder } from '../core/backup/export-reminder';
import { deleteExpiredSnapshots } from '../core/backup/pre-import-snapshots';
import { useAction } from '../hooks/use-action';
import { useToday } from '../hooks/use-current-time';
import { usePreference } from '../hooks/use-preference';
import { useServices } from '../hooks/use-services';

const CLEANUP_OPTIONS = { errorMessage: 'Old copies of your data couldn’t be removed.' };

/** Tracks unexported changes, and removes the copies of the data that are no longer needed. */
export function useBackupLifecycle(): void {
  const services = useServices();
  const today = useToday();
  const hasUnexportedChanges = usePreference('exportReminderAt') !== null;
  const { mutate: scheduleReminder } = useAction(() => scheduleExportReminder(services), {
    errorMessage: 'Your export reminder couldn’t be saved.',
  });
  const { mutate: deleteTemporaryFiles } = useAction(
    () => services.files.deleteTemporaryFiles(),
    CLEANUP_OPTIONS,
  );
  const { mutate: deleteSnapshots } = useAction(() => deleteExpiredSnapshots(services), CLEANUP_OPTIONS);

  useEffect(() => {
    if (!hasUnexportedChanges) return services.database.addCommitListener(scheduleReminder);
  }, [services, hasUnexportedChanges, scheduleReminder]);
  useEffect(() => deleteTemporaryFiles(), [deleteTemporaryFiles]);
  useEffect(() => deleteSnapshots(), [deleteSnapshots, today]);
}
