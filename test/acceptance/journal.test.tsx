import { screen } from '@testing-library/react-native';

import { createTestApp } from '../create-test-app';
import { closeApp, enterText, pressButton, renderApp, setAppState } from '../render-app';

describe('9. Journal entries', () => {
  test('lists one entry for today with its text after a restart', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    await renderApp(app, '/journal');
    await pressButton('Write');
    await enterText('Entry', 'Thank You for today.');
    await setAppState(app, 'background');
    await closeApp();

    await renderApp(app, '/journal');

    expect(await screen.findByRole('button', { name: 'Thank You for today.' })).toHaveTextContent(/^Tue12/);
    expect(await screen.findByText('1 entry')).toBeVisible();
  });
});
