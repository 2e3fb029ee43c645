import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestApp } from '../../../test/create-test-app';
import {
  closeApp,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  pressText,
  renderApp,
} from '../../../test/render-app';
import { importTranslation } from '../../core/bible/translation-import';
import { saveNote } from '../../core/verses/note-repository';
import { setVersePinned } from '../../core/verses/pin-repository';
import { palettes } from '../../ui/tokens';

async function renderReader(url, options = {}) {
  const app = await createTestApp({ translationId: 'web', ...options });
  await renderApp(app, url);
  return app;
}

describe('navigation', () => {
  test('opens a chapter from the filtered book list', async () => {
    await renderReader('/bible');

    await enterText('Find a book, reference or words', 'psa');
    await pressButton('Psalms');
    await pressText('23');

    expect(await screen.findByText('Yahweh is my shepherd;')).toBeVisible();
  });

  test('opens a reference typed in the book filter', async () => {
    await renderReader('/bible');

    await enterText('Find a book, reference or words', 'jn 3:16');
    await pressButton('John 3:16');

    expect(await screen.findByRole('heading', { name: 'John 3' })).toBeVisible();
  });

  test('moves to the next book with the next-chapter button', async () => {
    await renderReader('/bible/39/4');

    await pressButton('Next chapter');

    expect(await screen.findByRole('heading', { name: 'Matthew 1' })).toBeVisible();
  });

  test.each([
    [-120, 'Matthew 2'],
    [120, 'Malachi 4'],
    [30, 'Matthew 1'],
  ])('a swipe of %d points from Matthew 1 shows %s', async (translationX, expected) => {
    await renderReader('/bible/40/1');

    act(() =>
      fireGestureHandler(getByGestureTestId('chapter-swipe'), [
        { state: State.ACTIVE },
        { state: State.END, translationX },
      ]),
    );
    await flushUpdates();

    expect(screen.getByRole('heading', { name: expected })).toBeVisible();
  });

  test('offers the last verse read after a restart', async () => {
    const app = await renderReader('/bible/43/3?verse=16');
    await closeApp();

    await renderApp(app, '/bible');

    expect(await screen.findByRole('button', { name: 'Continue reading' })).toHaveTextContent(/John 3:16/);
  });

  test.each(['/bible/67/1', '/bible/43/99', '/bible/john/3', '/bible/67'])(
    'shows the not-found state for %s',
    async (url) => {
      await renderReader(url);

      expect(await screen.findByText(/isn’t in the Bible/)).toBeVisible();
    },
  );
});

describe('options', () => {
  test.each([{ translationId: 'kjv' }, { isScreenReaderEnabled: true }])(
    'has one control for each verse with %j',
    async (options) => {
      await renderReader('/bible/43/3', options);

      expect(await screen.findByRole('button', { name: /^For God so loved/ })).toBeVisible();
    },
  );

  test('switches the WEB to the verse layout', async () => {
    await renderReader('/bible/43/3');
    await pressButton('Reader options');

    await pressControl('tab', 'Verse by verse');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: /^For God so loved/ })).toBeVisible();
  });

  test('enlarges the text', async () => {
    await renderReader('/bible/19/23');
    await pressButton('Reader options');

    await pressButton('Larger text');

    expect(screen.getByText('A Psalm by David.', { includeHiddenElements: true })).toHaveStyle({
      fontSize: 21 * 0.85,
    });
  });

  test('shows the words of Jesus in red', async () => {
    await renderReader('/bible/43/3');

    expect(await screen.findByText(/^For God so loved/)).toHaveStyle({ color: palettes.light.wordsOfJesus });
  });

  test('turns the red of the words of Jesus off', async () => {
    await renderReader('/bible/43/3');
    await pressButton('Reader options');

    fireEvent(screen.getByLabelText('Words of Jesus in red'), 'valueChange', false);
    await pressButton('Close');

    expect(screen.getByText(/^For God so loved/)).not.toHaveStyle({ color: palettes.light.wordsOfJesus });
  });
});

describe('after a switch from the KJV to the WEB', () => {
  async function renderWithKjvNote(verseId, url) {
    const app = await createTestApp({ translationId: 'kjv', isScreenReaderEnabled: true });
    await app.write(saveNote, { verseId, body: 'My note' });
    await app.write(setVersePinned, { verseId, isPinned: true });
    await importTranslation(app, 'web');
    await renderApp(app, url);
  }

  test.each([
    [45_016_025, '/bible/45/16?verse=25', /^Now to him who is able/, 'Romans 14:24'],
    [40_023_014, '/bible/40/23?verse=14', /devour widows’ houses/, 'Matthew 23:13'],
  ])(
    'the note on verse %d marks the same words under their WEB number',
    async (verseId, url, words, label) => {
      await renderWithKjvNote(verseId, url);

      fireEvent.press(
        within(await screen.findByRole('button', { name: words })).getByLabelText('Has a note'),
      );

      expect(await screen.findByRole('heading', { name: label })).toBeVisible();
    },
  );

  test('a pin on Acts 8:37 says that the verse is absent', async () => {
    await renderWithKjvNote(44_008_037, '/');

    expect(await screen.findByRole('button', { name: 'Acts 8:37' })).toHaveTextContent(
      /Not in this translation/,
    );
  });

  test('a note on Acts 8:37 still opens', async () => {
    await renderWithKjvNote(44_008_037, '/bible/44/8?verse=37');

    await pressButton('Not in this translation');
    await pressButton('Edit note');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('My note');
  });
});
