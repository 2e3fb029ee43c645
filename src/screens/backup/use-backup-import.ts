import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { useProgressAction } from './use-progress-action';
import type { Backup } from '../../core/backup/backup-file';
import { importBackup, refreshImportedData } from '../../core/backup/backup-import';
import { recordExport } from '../../core/backup/export-reminder';
import { usePreference, useUpdatePreferences } from '../../hooks/use-preference';
import { useServices } from '../../hooks/use-services';
import { showErrorToast, showToast } from '../../ui/toast';

export type BackupSource = 'file' | 'snapshot';

interface BackupImport {
  /** Null when no import is running. */
  percent: number | null;
  startImport: () => void;
}

/** Replaces all data with `backup`, then opens the Dashboard. The screen cannot be left in between. */
export function useBackupImport(backup: Backup, source: BackupSource): BackupImport {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnboarded = usePreference('isOnboarded');
  const updatePreferences = useUpdatePreferences();
  const [isImported, setIsImported] = useState(false);

  /** The data is already replaced, so a failure here is not a failure of the import. */
  async function finishImport(): Promise<void> {
    try {
      await refreshImportedData(services);
      if (source === 'file') await recordExport(services, backup.exportedAt);
      showToast('Your data is restored');
    } catch {
      showErrorToast(
        'Your data is restored, but the Bible may not be ready. Free some space, then choose a translation in Settings.',
      );
    }
  }

  const { start, percent } = useProgressAction(
    async (onProgress) => {
      if (!(await services.journalLock.authorize('Replace your data'))) return false;
      await importBackup(services, backup, onProgress);
      await finishImport();
      // Covered screens would otherwise show the replaced data until they have regained focus.
      await queryClient.resetQueries({ type: 'inactive' });
      return true;
    },
    {
      errorMessage:
        'The import didn’t finish, and nothing was changed. Check that your phone has free space, then try again.',
      onSuccess: (hasImported) => setIsImported(hasImported),
    },
  );

  usePreventRemove(percent !== null && !isImported, () => {});

  const openDashboard = useEffectEvent(() => {
    if (isOnboarded) router.dismissTo('/');
    else updatePreferences({ isOnboarded: true });
  });
  // An effect, because navigation is prevented until `isImported` has rendered.
  useEffect(() => {
    if (isImported) openDashboard();
  }, [isImported]);

  return { percent: isImported ? 100 : percent, startImport: () => start() };
}
