import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/render-app';
import { addPrayerRequest, addProject } from '../../../test/test-records';
import { FRIDAY } from '../../lib/local-date';

test('checks a new request as prayed', async () => {
  await renderApp(await createTestApp(), '/journal?segment=prayers');
  await pressButton('Add a request');
  await enterText('Title', 'Work for Tom');
  await pressButton('Save');

  await pressControl('checkbox', 'Prayed: Work for Tom');

  expect(screen.getByText('1 of 1')).toBeVisible();
});

test('lists a Friday request under other days on a Tuesday', async () => {
  const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
  await addPrayerRequest(app, { weekdays: [FRIDAY] });

  await renderApp(app, '/journal?segment=prayers');

  expect(await screen.findByRole('heading', { name: /^(Today|Other days)$/ })).toHaveTextContent(
    'Other days',
  );
});

test('lists a request in its project', async () => {
  const app = await createTestApp();
  const projectId = await addProject(app);
  await addPrayerRequest(app, { title: 'Work for Tom', projectId });

  await renderApp(app, `/projects/${projectId}`);

  expect(await screen.findByText('Work for Tom')).toBeVisible();
});

describe('a request added on 3 February and answered on 9 May', () => {
  async function answerRequest() {
    const app = await createTestApp({ now: '2027-02-03T09:00:00-05:00' });
    await addPrayerRequest(app, { title: 'Work for Tom' });
    app.clock.setNow('2027-05-09T09:00:00-04:00');
    await renderApp(app, '/journal?segment=prayers');
    await pressButton('Work for Tom');
    await pressButton('Mark as answered');
    await enterText('How was it answered?', 'He starts on Monday.');
    await pressButton('Save');
  }

  test('leaves the daily list', async () => {
    await answerRequest();

    await pressButton('Back');

    expect(await screen.findByText('Who or what is on your heart?')).toBeVisible();
  });

  test('keeps both dates and the note', async () => {
    await answerRequest();
    await pressButton('Back');

    await pressControl('radio', 'Answered');

    expect(await screen.findByRole('button', { name: 'Work for Tom' })).toHaveTextContent(
      /Answered May 9.*He starts on Monday\.First asked February 3/,
    );
  });

  test('can return to the daily list', async () => {
    await answerRequest();
    await pressButton('More');

    await pressButton('Keep praying for this');
    await pressButton('Back');

    expect(await screen.findByRole('checkbox', { name: 'Prayed: Work for Tom' })).toBeVisible();
  });
});
