import { replaceCitations } from './journal-citations';
import type { Connection } from '../../db/database';
import type { LocalDate } from '../../lib/local-date';
import { applyAutoChecks } from '../habits/habit-check-repository';
import type { WriteContext } from '../time/write-context';

export interface JournalText {
  title: string;
  body: string;
}

export const EMPTY_JOURNAL_TEXT: JournalText = { title: '', body: '' };

export function isBlank({ title, body }: JournalText): boolean {
  return title.trim() === '' && body.trim() === '';
}

/** Returns empty text for a date without an entry. */
export async function getJournalText(connection: Connection, date: LocalDate): Promise<JournalText> {
  const row = await connection
    .selectFrom('journalEntry')
    .select(['title', 'body'])
    .where('date', '=', date)
    .executeTakeFirst();
  return { title: row?.title ?? '', body: row?.body ?? '' };
}

/** Creates or updates the entry of `date`. Blank text deletes it. */
export async function saveJournalEntry(
  connection: Connection,
  { date, ...text }: JournalText & { date: LocalDate },
  context: WriteContext,
): Promise<void> {
  if (isBlank(text)) {
    await connection.deleteFrom('journalEntry').where('date', '=', date).execute();
    return;
  }

  const columns = { title: text.title.trim() || null, body: text.body, updatedAt: context.now };
  await connection
    .insertInto('journalEntry')
    .values({ ...columns, id: context.createId(), date, createdAt: context.now })
    .onConflict((conflict) => conflict.column('date').doUpdateSet(columns))
    .execute();
  await replaceCitations(connection, [{ date, ...text }]);
  if (date === context.today) await applyAutoChecks(connection, 'journal', context);
}

/** Adds `paragraph` and a new line to write on. */
export function appendParagraph(body: string, paragraph: string): string {
  return body.trim() === '' ? `${paragraph}\n` : `${body.trimEnd()}\n\n${paragraph}\n`;
}

/** Adds `paragraph` to today's entry unless it is already a line of it. Returns the entry's date. */
export async function appendToTodayEntry(
  connection: Connection,
  paragraph: string,
  context: WriteContext,
): Promise<LocalDate> {
  const date = context.today;
  const { title, body } = await getJournalText(connection, date);
  if (!body.split('\n').includes(paragraph))
    await saveJournalEntry(connection, { date, title, body: appendParagraph(body, paragraph) }, context);
  return date;
}
