import { getDashboard } from './dashboard-repository';
import { createTestApp } from '../../../test/create-test-app';
import { addChecklist, addDeadline, addGoal, addHabit } from '../../../test/test-records';
import { MONDAY, TUESDAY } from '../../lib/local-date';
import { setHabitArchived } from '../habits/habit-repository';

async function listTitlesOnTuesday(app, section) {
  const dashboard = await app.read(getDashboard, { today: '2027-01-12', timeZone: 'America/New_York' });
  return dashboard[section].map(({ title }) => title);
}

test('lists only active habits that are scheduled today', async () => {
  const app = await createTestApp();
  await addHabit(app, { title: 'Tuesday', weekdays: [TUESDAY] });
  await addHabit(app, { title: 'Monday', weekdays: [MONDAY] });
  await app.write(setHabitArchived, { id: await addHabit(app, { title: 'Archived' }), isArchived: true });

  expect(await listTitlesOnTuesday(app, 'habits')).toEqual(['Tuesday']);
});

test('lists daily checklists and others that have open items', async () => {
  const app = await createTestApp();
  await addChecklist(app, { title: 'Daily, done', recurrence: 'daily', doneTexts: ['A'] });
  await addChecklist(app, { title: 'Weekly, done', recurrence: 'weekly', doneTexts: ['A'] });
  await addChecklist(app, { title: 'Monthly, open', recurrence: 'monthly', openTexts: ['A'] });

  expect(await listTitlesOnTuesday(app, 'checklists')).toEqual(['Daily, done', 'Monthly, open']);
});

test('lists overdue deadlines, then those of the next 7 days', async () => {
  const app = await createTestApp();
  await addDeadline(app, { title: 'Day 7', due: { date: '2027-01-19', time: '23:59' } });
  await addDeadline(app, { title: 'Day 8', due: { date: '2027-01-20', time: '00:00' } });
  await addDeadline(app, { title: 'Overdue', due: { date: '2026-06-01', time: '09:00' } });

  expect(await listTitlesOnTuesday(app, 'deadlines')).toEqual(['Overdue', 'Day 7']);
});

test('lists only active goals', async () => {
  const app = await createTestApp();
  await addGoal(app, { title: 'Active', current: 1, target: 2 });
  await addGoal(app, { title: 'Completed', current: 2, target: 2 });

  expect(await listTitlesOnTuesday(app, 'goals')).toEqual(['Active']);
});
