import { calculateNextResetDate } from './checklist-reset';
import type { ChecklistTemplate, ChecklistValues } from './checklist-values';
import type { Connection } from '../../db/database';
import { toSqlBoolean } from '../../db/sql-boolean';
import type { Tables } from '../../db/tables';
import { groupBy } from '../../lib/group-by';
import type { ItemFilter } from '../projects/project-repository';
import { getSettings } from '../settings/settings-repository';
import type { WriteContext } from '../time/write-context';
import type { WithOptionalId } from '../validation/field-schemas';

export interface ChecklistItem {
  id: string;
  text: string;
  isDone: boolean;
}

export type Checklist = Tables['checklist'] & { items: ChecklistItem[] };

export async function listChecklists(connection: Connection, filter: ItemFilter = {}): Promise<Checklist[]> {
  const rows = await connection
    .selectFrom('checklist')
    .selectAll()
    .where(({ and }) => and(filter))
    .orderBy('createdAt')
    .execute();
  return loadItems(connection, rows);
}

/** Returns the daily checklists, and every other that has an open item. */
export async function listTodayChecklists(connection: Connection): Promise<Checklist[]> {
  const openChecklistIds = connection.selectFrom('checklistItem').select('checklistId').where('done', '=', 0);
  const rows = await connection
    .selectFrom('checklist')
    .selectAll()
    .where((compare) => compare('recurrence', '=', 'daily').or('id', 'in', openChecklistIds))
    .orderBy('createdAt')
    .execute();
  return loadItems(connection, rows);
}

async function loadItems(connection: Connection, rows: Tables['checklist'][]): Promise<Checklist[]> {
  const itemRows = await connection
    .selectFrom('checklistItem')
    .selectAll()
    .where(
      'checklistId',
      'in',
      rows.map(({ id }) => id),
    )
    .orderBy('sortOrder')
    .execute();
  const itemRowsByChecklist = groupBy(itemRows, ({ checklistId }) => checklistId);
  return rows.map((row) => ({
    ...row,
    items: (itemRowsByChecklist.get(row.id) ?? []).map(({ id, text, done }) => ({
      id,
      text,
      isDone: done === 1,
    })),
  }));
}

export async function findChecklist(connection: Connection, id: string): Promise<Checklist | null> {
  return (await listChecklists(connection, { id }))[0] ?? null;
}

export function countDoneItems({ items }: Checklist): number {
  return items.filter(({ isDone }) => isDone).length;
}

/** An item that keeps its id keeps its check. */
export async function saveChecklist(
  connection: Connection,
  checklist: WithOptionalId<ChecklistValues>,
  { createId, now, today }: WriteContext,
): Promise<string> {
  const { id = createId(), items, ...values } = checklist;
  const storedChecklist = await findChecklist(connection, id);
  const { weekStart } = await getSettings(connection);
  const nextResetDate =
    storedChecklist?.recurrence === values.recurrence
      ? storedChecklist.nextResetDate
      : calculateNextResetDate(values.recurrence, today, weekStart);
  await connection
    .insertInto('checklist')
    .values({ ...values, id, nextResetDate, lastResetAt: now, createdAt: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...values, nextResetDate }))
    .execute();

  const doneItemIds = new Set(storedChecklist?.items.filter(({ isDone }) => isDone).map((item) => item.id));
  const itemRows = items.map((item, sortOrder) => ({
    id: item.id,
    checklistId: id,
    text: item.text,
    sortOrder,
    done: toSqlBoolean(doneItemIds.has(item.id)),
  }));
  await connection.deleteFrom('checklistItem').where('checklistId', '=', id).execute();
  if (itemRows.length > 0) await connection.insertInto('checklistItem').values(itemRows).execute();
  return id;
}

export function createChecklistFromTemplate(
  connection: Connection,
  { itemTexts, ...values }: ChecklistTemplate,
  context: WriteContext,
): Promise<string> {
  const items = itemTexts.map((text) => ({ id: context.createId(), text }));
  return saveChecklist(connection, { projectId: null, ...values, items }, context);
}

export async function setChecklistItemDone(
  connection: Connection,
  { id, isDone }: Pick<ChecklistItem, 'id' | 'isDone'>,
): Promise<void> {
  await connection
    .updateTable('checklistItem')
    .set({ done: toSqlBoolean(isDone) })
    .where('id', '=', id)
    .execute();
}

export async function deleteChecklist(connection: Connection, id: string): Promise<void> {
  await connection.deleteFrom('checklist').where('id', '=', id).execute();
}
