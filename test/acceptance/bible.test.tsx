import { fireEvent, screen } from '@testing-library/react-native';

import { getDailyVerseId } from '../../src/core/bible/daily-verse';
import { formatVerseLabel } from '../../src/core/bible/verse-ref';
import { setVersePinned } from '../../src/core/verses/pin-repository';
import { createTestApp } from '../create-test-app';
import { enterText, openTab, pressButton, pressControl, pressText, renderApp } from '../render-app';

describe('1. Fresh install, offline', () => {
  test('shows the reference of the daily verse without text after Skip', async () => {
    await renderApp(await createTestApp({ now: '2027-01-12T09:00:00-05:00' }), '/', { isOnboarded: false });

    await pressButton('Skip');

    const reference = formatVerseLabel(getDailyVerseId('2027-01-12'));
    expect(await screen.findByRole('button', { name: /Verse of the day/ })).toHaveTextContent(
      `Verse of the day${reference}`,
    );
  });

  test('prompts for a download in the Bible tab after Skip', async () => {
    await renderApp(await createTestApp(), '/', { isOnboarded: false });

    await pressButton('Skip');
    await openTab('Bible');

    expect(await screen.findByRole('button', { name: 'Download a translation' })).toBeVisible();
    expect(screen.getByText(/no connection is needed/)).toBeVisible();
  });
});

describe('2. Translation imported', () => {
  test('shows a pinned verse on the Dashboard', async () => {
    await renderApp(await createTestApp({ translationId: 'web' }), '/bible/43/3');

    fireEvent(await screen.findByText(/^For God so loved/), 'longPress');
    await pressButton('Pin');
    await openTab('Dashboard');

    expect(await screen.findByRole('button', { name: 'John 3:16' })).toHaveTextContent(/For God so loved/);
  });

  test('removes an unpinned verse from the Dashboard', async () => {
    const app = await createTestApp({ translationId: 'web' });
    await app.write(setVersePinned, { verseId: 43_003_016, isPinned: true });
    await renderApp(app);

    await pressButton('John 3:16');
    await pressText(/^For God so loved/);
    await pressButton('Unpin');
    await pressButton('Back');

    expect(await screen.findByText('Verse of the day')).toBeVisible();
    expect(screen.queryByText('John 3:16')).toBeNull();
  });
});

describe('3. Note survives translation switch', () => {
  test('keeps the note on the same verse in the new text', async () => {
    await renderApp(await createTestApp({ translationId: 'web' }), '/bible/43/3');
    await pressText(/^For God so loved/);
    await pressButton('Add note');
    await enterText('Note', 'The whole world.');
    await pressButton('Save');

    await pressButton('Translation: WEB');
    await pressControl('radio', 'King James Version');
    await screen.findByText('Your Bible is ready');
    await pressButton('Back');

    await pressText(/^For God so loved the world, that he gave his only begotten Son/);
    await pressButton('Edit note');
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('The whole world.');
  });
});
