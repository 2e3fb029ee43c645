import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { enterText, flushUpdates, pressButton, renderApp, setAppState } from '../../../test/render-app';
import { addPrayerRequest, addReadingPlan } from '../../../test/test-records';
import { getJournalText } from '../../core/journal/journal-repository';
import { listReadChapterIds } from '../../core/reading/reading-progress';

async function openReadingStep() {
  const app = await createTestApp({ translationId: 'web' });
  await addReadingPlan(app, { days: [[43_003, 43_004], [43_005]] });
  await addPrayerRequest(app, { title: 'Work for Tom' });
  await renderApp(app);
  await pressButton('Begin');
  await pressButton('Continue');
  return app;
}

async function openJournalStep() {
  const app = await createTestApp({ translationId: 'web', now: '2027-01-12T09:00:00-05:00' });
  await renderApp(app);
  await pressButton('Begin');
  await pressButton('Continue');
  return app;
}

test('shows all chapters of the reading in one scroll', async () => {
  await openReadingStep();

  expect(await screen.findAllByRole('heading', { name: /^John [34]$/ })).toHaveLength(2);
});

test.each([
  ['Continue', [43_003, 43_004]],
  ['Skip', []],
])('%s on the reading marks %j as read', async (label, expected) => {
  const app = await openReadingStep();

  await pressButton(label);

  expect(await app.read(listReadChapterIds)).toEqual(expected);
});

test('does not mark the reading on the second tap of a double tap on Continue', async () => {
  const app = await openReadingStep();

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await flushUpdates();

  expect(await app.read(listReadChapterIds)).toEqual([]);
});

test('continues from the reading to today’s requests', async () => {
  await openReadingStep();

  await pressButton('Continue');

  expect(await screen.findByRole('checkbox', { name: 'Prayed: Work for Tom' })).toBeVisible();
});

test('does not offer tomorrow’s reading when the flow is left and begun again', async () => {
  await openReadingStep();
  await pressButton('Continue');
  await pressButton('Close');

  await pressButton('Begin');
  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Pray' })).toBeVisible();
});

test('goes from the verse to a focused editor when there is no reading and no request', async () => {
  await openJournalStep();

  expect(await screen.findByLabelText('Entry')).toHaveProp('autoFocus', true);
});

test('keeps the typed text when the flow is left midway', async () => {
  const app = await openJournalStep();
  await enterText('Entry', 'Half a prayer');

  await pressButton('Close');

  expect((await app.read(getJournalText, '2027-01-12')).body).toBe('Half a prayer');
});

test('says on the Dashboard that it is finished', async () => {
  await openJournalStep();

  await pressButton('Done');

  expect(await screen.findByText(/^Finished for today/)).toBeVisible();
});

test('offers to begin again on the next day', async () => {
  const app = await openJournalStep();
  await pressButton('Done');

  app.clock.setNow('2027-01-13T06:00:00-05:00');
  await setAppState(app, 'active');

  expect(await screen.findByRole('button', { name: 'Begin' })).toBeVisible();
});
