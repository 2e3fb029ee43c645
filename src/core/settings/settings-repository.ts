import type { Connection } from '../../db/database';
import { toSqlBoolean } from '../../db/sql-boolean';
import type { Weekday } from '../../lib/local-date';
import type { Services } from '../../services/services';

export interface Settings {
  /** The translation that the user chose. Its text is not necessarily on this device. */
  translationId: string;
  weekStart: Weekday;
  notificationsOn: boolean;
  widgetNoteId: string | null;
}

/** Inserts the default settings unless a row exists. */
export async function initializeSettings(
  connection: Connection,
  { bibleSource, getLocaleSettings }: Pick<Services, 'bibleSource' | 'getLocaleSettings'>,
): Promise<void> {
  await connection
    .insertInto('settings')
    .values({
      id: 1,
      translationId: bibleSource.listTranslations()[0].id,
      weekStart: getLocaleSettings().weekStart,
      notificationsOn: 1,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function getSettings(connection: Connection): Promise<Settings> {
  const row = await connection
    .selectFrom('settings')
    .select(['translationId', 'weekStart', 'notificationsOn', 'widgetNoteId'])
    .executeTakeFirstOrThrow();
  return { ...row, notificationsOn: row.notificationsOn === 1 };
}

export async function updateSettings(connection: Connection, changes: Partial<Settings>): Promise<void> {
  const settings = { ...(await getSettings(connection)), ...changes };
  await connection
    .updateTable('settings')
    .set({ ...settings, notificationsOn: toSqlBoolean(settings.notificationsOn) })
    .execute();
}
