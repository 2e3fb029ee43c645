import { screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { pressButton, pressControl, renderApp } from '../../../test/render-app';

test('imports the chosen translation and opens the Dashboard', async () => {
  await renderApp(await createTestApp({ now: '2027-01-12T09:00:00-05:00' }), '/', { isOnboarded: false });

  await pressControl('radio', 'King James Version');
  await pressButton('Continue');

  expect(await screen.findByText('Proverbs 16:3 · KJV')).toBeVisible();
});

test('returns to the choice when the import is cancelled', async () => {
  await renderApp(await createTestApp(), '/', { isOnboarded: false });
  await pressButton('Continue');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
});

test('retries a failed import', async () => {
  const app = await createTestApp();
  jest.spyOn(app.bibleSource, 'open').mockRejectedValueOnce(new Error('Asset is unreadable'));
  await renderApp(app, '/', { isOnboarded: false });
  await pressButton('Continue');

  await pressButton('Try again');

  await waitFor(() => expect(screen.getByText(/ · WEB$/)).toBeVisible());
});
