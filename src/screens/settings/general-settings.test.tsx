import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { pressButton, pressControl, renderApp } from '../../../test/render-app';
import { MONDAY } from '../../lib/local-date';
import { palettes } from '../../ui/tokens';

test('applies the dark appearance', async () => {
  await renderApp(await createTestApp(), '/settings/appearance');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: palettes.dark.text });
});

test('takes the default week start from the locale', async () => {
  await renderApp(await createTestApp({ weekStart: MONDAY }), '/settings');

  expect(await screen.findByRole('button', { name: 'Week starts on' })).toHaveTextContent(/Monday/);
});

test('changes the week start', async () => {
  await renderApp(await createTestApp(), '/settings');
  await pressButton('Week starts on');

  await pressControl('radio', 'Saturday');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Week starts on' })).toHaveTextContent(/Saturday/);
});

test('keeps the old translation selected after a failed switch', async () => {
  const app = await createTestApp({ translationId: 'web' });
  jest.spyOn(app.bibleSource, 'open').mockRejectedValueOnce(new Error('Asset is unreadable'));
  await renderApp(app, '/settings/translation');

  await pressControl('radio', 'King James Version');

  expect(await screen.findByText(/King James Version couldn’t be prepared/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'World English Bible' })).toBeChecked();
});

test('retries a failed switch', async () => {
  const app = await createTestApp({ translationId: 'web' });
  jest.spyOn(app.bibleSource, 'open').mockRejectedValueOnce(new Error('Asset is unreadable'));
  await renderApp(app, '/settings/translation');
  await pressControl('radio', 'King James Version');

  await pressButton('Try again');

  expect(await screen.findByText('Your Bible is ready')).toBeOnTheScreen();
});
