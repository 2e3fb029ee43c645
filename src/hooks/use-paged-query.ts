import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabaseQuery } from './use-database-query';
import type { Connection } from '../db/database';

const PAGE_SIZE = 50;

export interface PagedItems<Item> {
  items: Item[] | undefined;
  loadMore: () => void;
}

/** Reads the first `limit` items of a long list, and raises `limit` as the user scrolls. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  read: (connection: Connection, limit: number) => Promise<Item[]>,
): PagedItems<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useDatabaseQuery([...queryKey, limit], (connection) => read(connection, limit), {
    keepsPreviousData: true,
  });
  return {
    items,
    loadMore() {
      if (items?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
