import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeviceSync } from './use-device-sync';
import { resetDueChecklists } from '../core/checklists/checklist-reset';
import { useAppStateListener } from '../hooks/use-app-state-listener';
import { useToday } from '../hooks/use-current-time';
import { useDatabaseMutation } from '../hooks/use-database-mutation';
import { useServices } from '../hooks/use-services';

/** Keeps everything that derives from the database or the date current. */
export function useDataLifecycle(): void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const { mutate: resetChecklists } = useDatabaseMutation(
    (connection, _variables: void, context) => resetDueChecklists(connection, context),
    {
      errorMessage: 'Your checklists couldn’t be reset.',
    },
  );

  useEffect(
    () => database.addCommitListener(() => void queryClient.invalidateQueries()),
    [database, queryClient],
  );

  useEffect(() => resetChecklists(), [resetChecklists, today]);
  useAppStateListener((status) => {
    if (status === 'active') resetChecklists();
  });

  useDeviceSync();
}
