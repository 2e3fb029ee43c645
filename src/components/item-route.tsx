import type { QueryKey } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { NotFoundScreen } from './not-found-screen';
import { findProject } from '../core/projects/project-repository';
import type { Connection } from '../db/database';
import { useDatabaseQuery } from '../hooks/use-database-query';

interface ItemQuery<Item> {
  /** Names the kind of item in the not-found state. */
  noun: string;
  find: (connection: Connection, id: string) => Promise<Item | null>;
}

function ItemNotFoundScreen({ noun }: { noun: string }): ReactNode {
  return <NotFoundScreen title={`This ${noun} is no longer here.`} message="It may have been deleted." />;
}

interface ItemRouteProps<Item> extends ItemQuery<Item> {
  /** The inputs of `find` other than the id. */
  queryKey?: QueryKey;
  children: (item: Item) => ReactNode;
}

/** Renders `children` with the item that the route's `id` names. */
export function ItemRoute<Item extends { id: string }>({
  noun,
  find,
  queryKey = [],
  children,
}: ItemRouteProps<Item>): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const item = useDatabaseQuery(['item', noun, id, ...queryKey], (connection) => find(connection, id), {
    keepsPreviousData: true,
  });
  if (item === null) return <ItemNotFoundScreen noun={noun} />;
  return item && <Fragment key={item.id}>{children(item)}</Fragment>;
}

interface FormRouteProps<Item> extends ItemQuery<Item> {
  /** Receives no item when the route has no `id`. `projectId` is the route's, for a new item. */
  children: (item: Item | undefined, projectId: string | null) => ReactNode;
}

export function FormRoute<Item>({ noun, find, children }: FormRouteProps<Item>): ReactNode {
  const { id, projectId } = useLocalSearchParams<{ id?: string; projectId?: string }>();
  const result = useDatabaseQuery(['formItem', noun, id, projectId], async (connection) => ({
    item: id === undefined ? undefined : await find(connection, id),
    project: projectId === undefined ? null : await findProject(connection, projectId),
  }));
  if (!result) return null;
  return result.item === null ? (
    <ItemNotFoundScreen noun={noun} />
  ) : (
    children(result.item, result.project?.id ?? null)
  );
}
