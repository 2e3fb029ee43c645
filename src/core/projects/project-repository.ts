import type { ProjectValues } from './project-values';
import type { Connection } from '../../db/database';
import { toSqlBoolean } from '../../db/sql-boolean';
import type { WriteContext } from '../time/write-context';
import type { WithOptionalId } from '../validation/field-schemas';

const ITEM_TABLES = ['goal', 'habit', 'checklist', 'deadline', 'prayerRequest'] as const;

export interface Project extends ProjectValues {
  id: string;
  isArchived: boolean;
}

export type ItemCounts = Partial<Record<(typeof ITEM_TABLES)[number], number>>;

/** Selects one record, the records of one project, or all when it is empty. */
export interface ItemFilter {
  id?: string;
  projectId?: string;
}

export interface ArchiveChange {
  id: string;
  isArchived: boolean;
}

export async function listProjects(connection: Connection): Promise<Project[]> {
  const rows = await connection
    .selectFrom('project')
    .select(['id', 'name', 'colour', 'archived'])
    .orderBy('createdAt')
    .execute();
  return rows.map(({ archived, ...project }) => ({ ...project, isArchived: archived === 1 }));
}

export async function findProject(connection: Connection, id: string): Promise<Project | null> {
  return (await listProjects(connection)).find((project) => project.id === id) ?? null;
}

export async function countItemsByProject(connection: Connection): Promise<Record<string, ItemCounts>> {
  const countsByProject: Record<string, ItemCounts> = {};
  for (const table of ITEM_TABLES) {
    const rows = await connection
      .selectFrom(table)
      .select(({ fn }) => ['projectId', fn.countAll<number>().as('count')])
      .groupBy('projectId')
      .execute();
    for (const { projectId, count } of rows) {
      if (projectId !== null) countsByProject[projectId] = { ...countsByProject[projectId], [table]: count };
    }
  }
  return countsByProject;
}

export async function saveProject(
  connection: Connection,
  project: WithOptionalId<ProjectValues>,
  { createId, now }: WriteContext,
): Promise<string> {
  const { id = createId(), name, colour } = project;
  await connection
    .insertInto('project')
    .values({ id, name, colour, createdAt: now, archived: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ name, colour }))
    .execute();
  return id;
}

export async function setProjectArchived(
  connection: Connection,
  { id, isArchived }: ArchiveChange,
): Promise<void> {
  await connection
    .updateTable('project')
    .set({ archived: toSqlBoolean(isArchived) })
    .where('id', '=', id)
    .execute();
}

/** Items that are kept become unassigned through their foreign key. */
export async function deleteProject(
  connection: Connection,
  { id, deletesItems }: { id: string; deletesItems: boolean },
): Promise<void> {
  for (const table of deletesItems ? ITEM_TABLES : []) {
    await connection.deleteFrom(table).where('projectId', '=', id).execute();
  }
  await connection.deleteFrom('project').where('id', '=', id).execute();
}
