import fc from 'fast-check';

import { BOOKS, countVerses, listChapters, toChapterId } from '../src/core/bible/books';
import { toVerseId } from '../src/core/bible/verse-ref';
import { MAX_THOUSANDTHS } from '../src/lib/amount';
import { fromDayNumber } from '../src/lib/local-date';

const id = fc.uuid();
const character = fc.oneof(
  fc.constantFrom('"', "'", '\\', '\n', '\r', ' ', '\u2028', '\uFEFF', '1', '[', '🙏'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((value) => value !== '\0'),
);
const title = fc.oneof(
  fc.string({ unit: character, minLength: 1, maxLength: 60 }),
  fc.constantFrom('null', '007', '{"a": 1}', 'John 3:16'),
);
const text = fc.oneof(title, fc.constant(''));
const date = fc.nat(50_000).map(fromDayNumber);
const instant = fc.integer({ min: -1e12, max: 5e12 });
const flag = fc.constantFrom(0, 1);
const amount = fc.integer({ min: 1, max: MAX_THOUSANDTHS });
const weekdayMask = fc.integer({ min: 1, max: 127 });
const sortOrder = fc.integer();
const chapterRef = fc.constantFrom(...BOOKS.flatMap((book) => listChapters(book.number)));
const chapterId = chapterRef.map(toChapterId);
const verseId = chapterRef.chain((ref) =>
  fc.integer({ min: 1, max: countVerses(ref) }).map((verse) => toVerseId({ ...ref, verse })),
);

/** Returns an arbitrary of one to four rows that differ in each of `uniqueColumns`. */
function createRows(columns, uniqueColumns = ['id']) {
  return fc.uniqueArray(fc.record(columns, { noNullPrototype: true }), {
    minLength: 1,
    maxLength: 4,
    comparator: (first, second) => uniqueColumns.some((column) => first[column] === second[column]),
  });
}

function pickId(rows) {
  return fc.constantFrom(...rows.map((row) => row.id));
}

/** Returns a `chain` step that adds the tables of `createTables` to those generated so far. */
function addTables(createTables) {
  return (parents) => fc.record(createTables(parents)).map((children) => ({ ...parents, ...children }));
}

/** Rows for every exported table, with valid references. */
export const rowsByTableArbitrary = fc
  .record({
    pin: createRows({ id, verseId, sortOrder, createdAt: instant }, ['id', 'verseId']),
    verseNote: createRows({ id, verseId, body: title, updatedAt: instant }, ['id', 'verseId']),
    highlight: createRows(
      { verseId, colour: fc.constantFrom('yellow', 'green', 'blue', 'rose'), createdAt: instant },
      ['verseId'],
    ),
    readingPlan: createRows({ id, templateId: fc.option(title), title, createdAt: instant }),
    chapterRead: createRows({ chapterId, readOn: date }, ['chapterId']),
    journalEntry: createRows(
      { id, date, title: fc.option(text), body: text, createdAt: instant, updatedAt: instant },
      ['id', 'date'],
    ),
    project: createRows({
      id,
      name: title,
      colour: fc.stringMatching(/^#[0-9A-F]{6}$/),
      createdAt: instant,
      archived: flag,
    }),
    devotionalCompletion: createRows({ date }, ['date']),
  })
  .chain(
    addTables(({ project, verseNote, readingPlan }) => {
      const item = { id, title, projectId: fc.option(pickId(project)) };
      return {
        settings: createRows({
          id: fc.constant(1),
          translationId: fc.constantFrom('web', 'kjv', 'ylt'),
          weekStart: fc.nat(6),
          notificationsOn: flag,
          widgetNoteId: fc.option(pickId(verseNote)),
        }),
        readingPlanDay: createRows(
          {
            planId: pickId(readingPlan),
            day: fc.integer({ min: 1 }),
            chapterIds: fc.array(chapterId, { minLength: 1 }).map(JSON.stringify),
            readOn: fc.option(date),
          },
          ['day'],
        ),
        goal: createRows({
          ...item,
          description: text,
          targetThousandths: amount,
          unit: text,
          currentThousandths: fc.nat(MAX_THOUSANDTHS),
          dueDate: fc.option(date),
          status: fc.constantFrom('active', 'completed', 'archived'),
          createdAt: instant,
        }),
        habit: createRows({
          ...item,
          reminderTime: fc.constantFrom(null, '00:00', '23:59'),
          autoCheckTrigger: fc.constantFrom(null, 'reading', 'journal', 'prayer'),
          sortOrder,
          createdAt: date,
          archived: flag,
        }),
        checklist: createRows({
          ...item,
          recurrence: fc.constantFrom('none', 'daily', 'weekly', 'monthly'),
          lastResetAt: instant,
          nextResetDate: date,
          createdAt: instant,
        }).map((rows) =>
          rows.map((row) => (row.recurrence === 'none' ? { ...row, nextResetDate: null } : row)),
        ),
        deadline: createRows({
          ...item,
          dueAt: instant,
          notes: text,
          reminderMinutes: fc.option(fc.nat(10_080)),
          doneAt: fc.option(instant),
        }),
        prayerRequest: createRows({
          ...item,
          details: text,
          weekdayMask,
          createdOn: date,
          answeredOn: fc.option(date),
          answerNote: text,
        }),
      };
    }),
  )
  .chain(
    addTables(({ goal, habit, checklist, prayerRequest }) => {
      const habitDates = createRows({ habitId: pickId(habit), date }, ['date']);
      return {
        goalProgress: createRows({
          id,
          goalId: pickId(goal),
          deltaThousandths: fc.oneof(
            amount,
            amount.map((value) => -value),
          ),
          at: instant,
        }),
        habitSchedule: fc
          .tuple(
            ...habit.map((row) =>
              createRows({ habitId: fc.constant(row.id), effectiveFrom: date, weekdayMask }, [
                'effectiveFrom',
              ]),
            ),
          )
          .map((schedulesByHabit) => schedulesByHabit.flat()),
        habitCheck: habitDates,
        habitSkip: habitDates,
        habitCheckRemoval: habitDates,
        checklistItem: createRows({ id, checklistId: pickId(checklist), text: title, sortOrder, done: flag }),
        prayerCheck: createRows({ requestId: pickId(prayerRequest), date }, ['date']),
      };
    }),
  );
