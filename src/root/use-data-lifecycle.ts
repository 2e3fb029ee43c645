import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../hooks/use-services';

/** Keeps everything that derives from the database current. */
export function useDataLifecycle(): void {
  const { database } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => database.addCommitListener(() => void queryClient.invalidateQueries()),
    [database, queryClient],
  );
}
