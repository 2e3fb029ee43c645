import { readWidgetSnapshot } from './widget-snapshot';
import { createTestApp } from '../../../test/create-test-app';
import { addHabit } from '../../../test/test-records';
import { MONDAY, THURSDAY } from '../../lib/local-date';
import { toVerseId } from '../bible/verse-ref';
import { setHabitArchived } from '../habits/habit-repository';
import { addHabitSkips } from '../habits/habit-skip-repository';
import { updateSettings } from '../settings/settings-repository';
import { getCurrentTime } from '../time/current-time';
import { findNote, saveNote } from '../verses/note-repository';

const readSnapshot = (app) => app.read(readWidgetSnapshot, getCurrentTime(app.clock));

async function savePsalm23Note(app, verse, body) {
  const verseId = toVerseId({ book: 19, chapter: 23, verse });
  app.clock.advanceBy(1000);
  await app.write(saveNote, { verseId, body });
  return (await app.read(findNote, verseId))?.id;
}

describe('days', () => {
  test('gives each day after a completed Monday its own verse and unchecked habits', async () => {
    const app = await createTestApp({ now: '2027-01-11T21:00:00-05:00', translationId: 'web' });
    await addHabit(app, { checkDates: ['2027-01-11'] });
    await addHabit(app, { checkDates: ['2027-01-11'] });
    await addHabit(app, { checkDates: ['2027-01-11'], weekdays: [MONDAY, THURSDAY] });

    const { days } = await readSnapshot(app);

    expect(
      days
        .slice(0, 4)
        .map(({ verse, habits }) => [verse.citation, habits.dueHabits.map(({ isChecked }) => isChecked)]),
    ).toEqual([
      ['Isaiah 49:16 · WEB', [true, true, true]],
      ['Proverbs 16:3 · WEB', [false, false]],
      ['Psalm 119:165 · WEB', [false, false]],
      ['Hebrews 11:1 · WEB', [false, false, false]],
    ]);
  });

  test('covers 30 days', async () => {
    const { days, expiresAt } = await readSnapshot(await createTestApp({ now: '2027-01-01T09:00:00-05:00' }));

    expect(days).toHaveLength(30);
    expect(expiresAt).toBe(Date.parse('2027-01-31T00:00:00-05:00'));
  });

  test('starts each day at local midnight across a daylight saving transition', async () => {
    const { days } = await readSnapshot(await createTestApp({ now: '2027-03-14T01:00:00-05:00' }));

    expect(days.slice(0, 2).map(({ startsAt }) => startsAt)).toEqual([
      Date.parse('2027-03-14T00:00:00-05:00'),
      Date.parse('2027-03-15T00:00:00-04:00'),
    ]);
  });

  test('has the reference alone without a translation', async () => {
    const { days } = await readSnapshot(await createTestApp({ now: '2027-01-12T09:00:00-05:00' }));

    expect(days[0].verse).toEqual({
      reference: 'Proverbs 16:3',
      citation: 'Proverbs 16:3',
      text: '',
      path: '/bible',
    });
  });

  test('omits a habit on its rest day', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    await app.write(addHabitSkips, {
      habitId: await addHabit(app),
      startDate: '2027-01-13',
      endDate: '2027-01-13',
    });

    const { days } = await readSnapshot(app);

    expect(days.slice(0, 3).map(({ habits }) => habits.dueHabits.length)).toEqual([1, 0, 1]);
  });

  test('omits an archived habit', async () => {
    const app = await createTestApp();
    await app.write(setHabitArchived, { id: await addHabit(app), isArchived: true });

    expect((await readSnapshot(app)).days[0].habits.dueHabits).toEqual([]);
  });
});

describe('note', () => {
  async function createAppWithChosenNote() {
    const app = await createTestApp();
    await app.write(updateSettings, { widgetNoteId: await savePsalm23Note(app, 1, 'Chosen') });
    await savePsalm23Note(app, 3, 'Older');
    await savePsalm23Note(app, 2, 'Latest');
    return app;
  }

  test('is the chosen note', async () => {
    const { note } = await readSnapshot(await createAppWithChosenNote());

    expect(note).toEqual({ heading: 'Psalm 23:1', text: 'Chosen', path: '/verses/19023001/note' });
  });

  test('is the latest note after the chosen one is deleted', async () => {
    const app = await createAppWithChosenNote();

    await savePsalm23Note(app, 1, '');

    expect((await readSnapshot(app)).note.text).toBe('Latest');
  });

  test('is cut between code points', async () => {
    const app = await createTestApp();
    await savePsalm23Note(app, 1, `a${'🙏'.repeat(5000)}`);

    expect((await readSnapshot(app)).note.text).toBe(`a${'🙏'.repeat(599)}…`);
  });
});
