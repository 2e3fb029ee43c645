import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabaseQuery } from './use-database-query';
import type { Connection } from '../db/database';

const PAGE_SIZE = 50;

export interface PagedItems<Item> {
  items: Item[] | undefined;
  loadMore: () => void;
}

/** Returns a row limit that grows page by page, and starts again when `queryKey` changes. */
export function usePageLimit(queryKey: QueryKey): [limit: number, raiseLimit: () => void] {
  const keyHash = hashKey(queryKey);
  const [state, setState] = useState({ keyHash, limit: PAGE_SIZE });
  const limit = state.keyHash === keyHash ? state.limit : PAGE_SIZE;
  return [limit, () => setState({ keyHash, limit: limit + PAGE_SIZE })];
}

/** Reads the first `limit` items of a long list, and raises `limit` as the user scrolls. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  read: (connection: Connection, limit: number) => Promise<Item[]>,
): PagedItems<Item> {
  const [limit, raiseLimit] = usePageLimit(queryKey);
  const items = useDatabaseQuery([...queryKey, limit], (connection) => read(connection, limit), {
    keepsPreviousData: true,
  });
  return {
    items,
    loadMore() {
      if (items?.length === limit) raiseLimit();
    },
  };
}
