import { useCallback, useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { ReminderSyncOptions } from '../core/reminders/reminder-sync';
import { syncDevice } from '../core/sync/device-sync';
import { useAppStateListener } from '../hooks/use-app-state-listener';
import { useToday } from '../hooks/use-current-time';
import { useServices } from '../hooks/use-services';
import { showErrorToast } from '../ui/toast';

const SYNC_DELAY_MS = 500;

/** Syncs the widgets and reminders at launch, on foreground, at local midnight and after commits. */
export function useDeviceSync(): void {
  const services = useServices();
  const today = useToday();
  const isActiveRef = useRef(true);
  const hasReportedFailureRef = useRef(false);

  const runSync = useCallback(
    async (options?: ReminderSyncOptions) => {
      try {
        await syncDevice(services, options);
        hasReportedFailureRef.current = false;
      } catch {
        // A lasting failure would otherwise interrupt the user after every autosave.
        if (!hasReportedFailureRef.current) showErrorToast('Your widgets or reminders couldn’t be updated.');
        hasReportedFailureRef.current = true;
      }
    },
    [services],
  );
  const scheduleSync = useDebouncedCallback(runSync, SYNC_DELAY_MS);

  useEffect(() => void runSync({ reschedulesAll: true }), [runSync, today]);

  // Timers do not run in the background, so there the sync starts without the delay.
  useEffect(
    () => services.database.addCommitListener(() => void (isActiveRef.current ? scheduleSync() : runSync())),
    [services, scheduleSync, runSync],
  );
  useAppStateListener((status) => {
    isActiveRef.current = status === 'active';
    if (status === 'active') void runSync({ reschedulesAll: true });
    else void scheduleSync.flush();
  });
}
