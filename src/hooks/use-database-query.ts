import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from './use-services';
import type { Connection } from '../db/database';

interface DatabaseQueryOptions {
  /** Returns the result of the previous key until the new one has loaded. */
  keepsPreviousData?: boolean;
}

/**
 * Runs `read` now and after every commit, and returns undefined until the first result. `queryKey` must
 * hold every input of `read`. A failed first read is thrown to the screen's error boundary.
 */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  read: (connection: Connection) => Promise<Data>,
  { keepsPreviousData }: DatabaseQueryOptions = {},
): Data | undefined {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => database.runRead(read),
    // A screen without focus keeps its data and refetches when it regains focus.
    enabled: (query) => isFocused || query.state.data === undefined,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  }).data;
}
