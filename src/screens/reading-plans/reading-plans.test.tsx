import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { enterText, pressButton, pressControl, pressDialogButton, renderApp } from '../../../test/render-app';
import { addReadingPlan } from '../../../test/test-records';
import { listReadingPlans } from '../../core/reading/reading-plan-repository';
import { setChapterRead } from '../../core/reading/reading-progress';

async function renderPlanAtDay2() {
  const app = await createTestApp({ translationId: 'web' });
  await renderApp(
    app,
    `/reading-plans/${await addReadingPlan(app, { days: [[43_002], [43_003], [43_004]], startDay: 2 })}`,
  );
  return app;
}

test('stays at day 120 after another plan is started', async () => {
  await renderApp(await createTestApp(), '/reading-plans');
  await pressButton('The Bible in a year');
  await enterText('Start at day', '120');
  await pressButton('Start');
  await pressButton('Back');

  await pressButton('Psalms of comfort');
  await pressButton('Start');
  await pressButton('Back');

  expect(await screen.findByText('The Bible in a year · Day 120 of 365')).toBeVisible();
});

test('rejects a start day beyond the plan', async () => {
  await renderApp(await createTestApp(), '/reading-plans/form?template=john');
  await enterText('Start at day', '22');

  await pressButton('Start');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a day from 1 to 21.');
});

test('explains that Jude cannot fill 10 days', async () => {
  await renderApp(await createTestApp(), '/reading-plans/custom-form');
  await enterText('Number of days', '10');
  await pressControl('checkbox', 'Jude');

  await pressButton('Start');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Your choice has only 1 chapter. Choose at most 1 day, or add more books.',
  );
});

test('starts a plan of chosen books', async () => {
  const app = await createTestApp();
  await renderApp(app, '/reading-plans/custom-form');
  await enterText('Number of days', '2');
  await pressControl('checkbox', 'Ruth');

  await pressButton('Start');

  expect(await app.read(listReadingPlans)).toMatchObject([
    { title: 'Ruth', dayCount: 2, nextDay: { chapterIds: [8_001, 8_002] } },
  ]);
});

test('offers the next unread day after three weeks away', async () => {
  const app = await createTestApp({ translationId: 'web', now: '2026-12-22T09:00:00-05:00' });
  await addReadingPlan(app, { title: 'John', days: [[43_002], [43_003], [43_004]], startDay: 2 });
  app.clock.setNow('2027-01-12T09:00:00-05:00');

  await renderApp(app, '/bible');

  expect(await screen.findByRole('button', { name: 'John · Day 2 of 3' })).toHaveTextContent(/John 3$/);
});

test('advances when the reading is marked as read', async () => {
  await renderPlanAtDay2();
  await pressButton('Read John 3');

  await pressControl('checkbox', 'Mark as read');

  expect(await screen.findByText('Day 3 of 3')).toBeVisible();
});

test('returns to a day that is unchecked', async () => {
  await renderPlanAtDay2();

  await pressControl('checkbox', 'John 2');

  expect(screen.getByText('Day 1 of 3')).toBeVisible();
});

test('moves to a typed day', async () => {
  await renderPlanAtDay2();
  await pressButton('More');
  await pressButton('Change your place');
  await enterText('Continue from day', '3');

  await pressButton('Save');

  expect(await screen.findByText('Day 3 of 3')).toBeVisible();
});

test('restarts from day 1', async () => {
  const app = await renderPlanAtDay2();
  await pressButton('More');
  await pressButton('Restart from day 1');

  await pressDialogButton(app, 'Restart');

  expect(screen.getByText('Day 1 of 3')).toBeVisible();
});

test('stops a plan', async () => {
  const app = await renderPlanAtDay2();
  await pressButton('More');
  await pressButton('Stop this plan');

  await pressDialogButton(app, 'Stop');

  expect(await app.read(listReadingPlans)).toEqual([]);
});

test('shows a chapter marked at its end as read in the chapter grid', async () => {
  await renderApp(await createTestApp({ translationId: 'web' }), '/bible/43/3');
  await pressControl('checkbox', 'Mark as read');

  await pressButton('John 3');

  expect(await screen.findByLabelText('Chapter 3, read')).toBeVisible();
});

test('counts the chapters read in the book list', async () => {
  const app = await createTestApp({ translationId: 'web' });
  await app.write(setChapterRead, { chapterId: 1_001, isRead: true });

  await renderApp(app, '/bible');

  expect(await screen.findByText('1 of 50 read')).toBeVisible();
});
