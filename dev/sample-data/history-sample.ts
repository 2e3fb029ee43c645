import type { Insertable } from 'kysely';

import type { SampleContext } from './sample-context';
import { createSampleRandom, type SampleRandom, SUBJECTS } from './sample-random';
import { insertReadingPlan } from './sample-reading-plans';
import { TYPICAL_DAY_COUNT } from './typical-planner';
import { listHabits, saveHabit } from '../../src/core/habits/habit-repository';
import { DEFAULT_HABIT_VALUES } from '../../src/core/habits/habit-values';
import { rebuildCitations } from '../../src/core/journal/journal-citations';
import { HIGHLIGHT_COLOURS } from '../../src/core/verses/highlight-repository';
import { insertRows } from '../../src/db/insert-rows';
import type { Tables } from '../../src/db/tables';
import { addDays, getWeekday, listDates, type LocalDate, MS_PER_DAY } from '../../src/lib/local-date';
import { capitalize } from '../../src/lib/text';

// prettier-ignore
const HABIT_TITLES = ['Evening examen', 'Pray a Psalm', 'Walk outside', 'Bless the children', 'Review a memory verse',
  'Ten minutes of silence', 'Encourage someone', 'Pray for the city', 'Sing a hymn', 'Read a good book',
  'No screens at meals', 'Stretch', 'Midday prayer', 'Tidy one thing', 'In bed by ten'];

interface HistoryContext extends SampleContext {
  random: SampleRandom;
  /** Every date of the history, oldest first. */
  dates: LocalDate[];
  /** Adds rows to `table` until it has `rowsPerYear` for each year. */
  fillTable: <Table extends keyof Tables>(
    table: Table,
    rowsPerYear: number,
    createRow: (index: number) => Insertable<Tables[Table]>,
  ) => Promise<void>;
  pickPastInstant: () => number;
}

/** Extends the typical sample to `yearCount` years of heavy daily use. */
export async function insertHistorySample(sample: SampleContext, yearCount: number, seed = 1): Promise<void> {
  const { connection, context } = sample;
  const dayCount = yearCount * 365;
  const random = createSampleRandom(seed);
  const history: HistoryContext = {
    ...sample,
    random,
    dates: listDates(addDays(context.today, 1 - dayCount), dayCount),
    async fillTable(table, rowsPerYear, createRow) {
      const rowCount = (await connection.selectFrom<keyof Tables>(table).selectAll().execute()).length;
      await insertRows(
        connection,
        table,
        Array.from({ length: rowsPerYear * yearCount - rowCount }, (_, index) => createRow(index)),
      );
    },
    pickPastInstant: () => context.now - (2 + random.pickIndex(dayCount)) * MS_PER_DAY,
  };

  for (const insert of [
    insertEntries,
    insertHabitChecks,
    insertVerseAnnotations,
    insertPlannerItems,
    insertAnsweredRequests,
  ]) {
    await insert(history);
  }
  for (let year = yearCount; year >= 1; year--)
    await insertReadingPlan(sample, 'bible-in-a-year', 365, 300 - year * 365);
}

async function insertEntries({
  connection,
  context,
  random,
  dates,
  fillTable,
}: HistoryContext): Promise<void> {
  const usedDates = new Set(
    (await connection.selectFrom('journalEntry').select('date').execute()).map(({ date }) => date),
  );
  const freeDates = dates.filter((date) => !usedDates.has(date));
  await fillTable('journalEntry', 365, (index) => {
    const date = freeDates[index] ?? '';
    const title = random.pickIndex(2) === 0 ? capitalize(random.pickItem(SUBJECTS)) : null;
    return {
      id: context.createId(),
      date,
      title,
      body: random.writeProse(4 + random.pickIndex(50)),
      createdAt: Date.parse(date),
      updatedAt: Date.parse(date),
    };
  });
  await rebuildCitations(connection);
}

async function insertHabitChecks({ connection, context, random, dates }: HistoryContext): Promise<void> {
  for (const title of HABIT_TITLES) await saveHabit(connection, { ...DEFAULT_HABIT_VALUES, title }, context);
  await connection.updateTable('habit').set({ createdAt: dates[0] }).execute();

  for (const { id, title, weekdays } of await listHabits(connection)) {
    const freeDates = dates.slice(0, HABIT_TITLES.includes(title) ? -1 : -TYPICAL_DAY_COUNT - 1);
    const checkDates = freeDates.filter(
      (date) => weekdays.includes(getWeekday(date)) && random.pickIndex(1000) < 855,
    );
    await insertRows(
      connection,
      'habitCheck',
      checkDates.map((date) => ({ habitId: id, date })),
    );
  }
}

async function insertVerseAnnotations({
  connection,
  context,
  random,
  fillTable,
  pickPastInstant,
}: HistoryContext): Promise<void> {
  const usedIds = new Set<number>();
  for (const table of ['verseNote', 'highlight', 'pin'] as const) {
    for (const { verseId } of await connection.selectFrom(table).select('verseId').execute())
      usedIds.add(verseId);
  }

  function pickUnusedVerseId(): number {
    const verseId = random.pickVerseId();
    if (usedIds.has(verseId)) return pickUnusedVerseId();
    usedIds.add(verseId);
    return verseId;
  }

  await fillTable('verseNote', 300, () => ({
    id: context.createId(),
    verseId: pickUnusedVerseId(),
    body: random.writeProse(1 + random.pickIndex(8)),
    updatedAt: pickPastInstant(),
  }));
  await fillTable('highlight', 200, () => ({
    verseId: pickUnusedVerseId(),
    colour: random.pickItem(HIGHLIGHT_COLOURS),
    createdAt: pickPastInstant(),
  }));
  await fillTable('pin', 4, (index) => ({
    id: context.createId(),
    verseId: pickUnusedVerseId(),
    sortOrder: 3 + index,
    createdAt: pickPastInstant(),
  }));
}

async function insertPlannerItems({
  connection,
  context,
  projectIds,
  random,
  fillTable,
  pickPastInstant,
}: HistoryContext): Promise<void> {
  const createItem = (verb: string) => ({
    id: context.createId(),
    projectId: random.pickItem(Object.values(projectIds)),
    title: `${verb} ${random.pickItem(SUBJECTS)}`,
  });

  await fillTable('deadline', 200, () => {
    const dueAt = pickPastInstant();
    return { ...createItem('Write about'), dueAt, doneAt: dueAt, notes: '' };
  });

  await fillTable('goal', 8, () => ({
    ...createItem('Make time for'),
    description: '',
    unit: 'hours',
    targetThousandths: 1000,
    currentThousandths: 0,
    status: 'archived' as const,
    createdAt: pickPastInstant(),
  }));
  const goals = await connection.selectFrom('goal').select('id').where('status', '=', 'archived').execute();
  await fillTable('goalProgress', 500, () => ({
    id: context.createId(),
    goalId: random.pickItem(goals).id,
    deltaThousandths: 500 * (1 + random.pickIndex(4)),
    at: pickPastInstant(),
  }));
  await connection
    .updateTable('goal')
    .set(({ selectFrom }) => ({
      targetThousandths: 120_000,
      currentThousandths: selectFrom('goalProgress')
        .select(({ fn }) => fn.sum<number>('deltaThousandths').as('total'))
        .whereRef('goalId', '=', 'goal.id'),
    }))
    .where('status', '=', 'archived')
    .execute();
}

async function insertAnsweredRequests({
  connection,
  context,
  random,
  dates,
  fillTable,
}: HistoryContext): Promise<void> {
  const checks: Tables['prayerCheck'][] = [];
  await fillTable('prayerRequest', 40, () => {
    const id = context.createId();
    const createdOn = random.pickItem(dates.slice(0, -60));
    const dayCount = 1 + random.pickIndex(50);
    checks.push(...listDates(createdOn, dayCount).map((date) => ({ requestId: id, date })));
    return {
      id,
      title: capitalize(random.pickItem(SUBJECTS)),
      details: random.writeProse(1),
      weekdayMask: 127,
      createdOn,
      answeredOn: addDays(createdOn, dayCount),
      answerNote: random.writeProse(2),
    };
  });
  await insertRows(connection, 'prayerCheck', checks);
  await insertRows(
    connection,
    'devotionalCompletion',
    dates
      .slice(0, -1)
      .filter(() => random.pickIndex(5) > 0)
      .map((date) => ({ date })),
  );
}
