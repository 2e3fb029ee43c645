import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import {
  closeApp,
  enterText,
  flushUpdates,
  pressButton,
  pressDialogButton,
  renderApp,
  setAppState,
} from '../../../test/render-app';
import { importTranslation } from '../../core/bible/translation-import';
import { setHighlights } from '../../core/verses/highlight-repository';
import { findNote, saveNote } from '../../core/verses/note-repository';
import { listPinnedVerses, setVersePinned } from '../../core/verses/pin-repository';

const VERSE_ID = 43_003_016;
const NOTE_URL = `/verses/${VERSE_ID}/note`;

async function renderEditor(storedBody = '') {
  const app = await createTestApp({ translationId: 'web' });
  await app.write(saveNote, { verseId: VERSE_ID, body: storedBody });
  await renderApp(app, NOTE_URL);
  return app;
}

describe('note editor', () => {
  test('saves on leaving', async () => {
    const app = await renderEditor();
    await enterText('Note', 'So loved.');

    await pressButton('Back');

    expect((await app.read(findNote, VERSE_ID)).body).toBe('So loved.');
  });

  test('saves when the app goes to the background', async () => {
    const app = await renderEditor();
    await enterText('Note', 'So loved.');

    await setAppState(app, 'background');

    expect((await app.read(findNote, VERSE_ID)).body).toBe('So loved.');
  });

  test('does not overwrite a change that was saved elsewhere while it was open', async () => {
    const app = await renderEditor('Old note');
    await act(() => app.write(saveNote, { verseId: VERSE_ID, body: 'Newer note' }));
    await flushUpdates();

    await pressButton('Back');

    expect((await app.read(findNote, VERSE_ID)).body).toBe('Newer note');
  });

  test('deletes the note when blank text is saved', async () => {
    const app = await renderEditor('Old note');
    await enterText('Note', '  ');

    await pressButton('Save');

    expect(await app.read(findNote, VERSE_ID)).toBeNull();
  });

  test('restores a deleted note with Undo', async () => {
    const app = await renderEditor('Old note');
    const expected = await app.read(findNote, VERSE_ID);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await app.read(findNote, VERSE_ID)).toEqual(expected);
  });

  test('saves 10,000 characters outside the Basic Multilingual Plane', async () => {
    const app = await renderEditor();
    await enterText('Note', '🙏'.repeat(10_000));

    await pressButton('Save');

    expect((await app.read(findNote, VERSE_ID)).body).toBe('🙏'.repeat(10_000));
  });

  test('stays open and names the excess when the text is too long', async () => {
    await renderEditor();
    await enterText('Note', 'a'.repeat(10_005));

    await pressButton('Save');

    expect(screen.getByText(/^5 characters too long/)).toBeVisible();
  });

  test('asks before leaving text that is too long', async () => {
    const app = await renderEditor();
    await enterText('Note', 'a'.repeat(10_005));

    await pressButton('Back');
    await pressDialogButton(app, 'Keep editing');

    expect(screen.getByLabelText('Note').props.value).toHaveLength(10_005);
  });

  test('keeps text that is too long across a restart', async () => {
    const app = await renderEditor();
    await enterText('Note', 'a'.repeat(10_005));
    await setAppState(app, 'background');
    await closeApp();

    await renderApp(app, NOTE_URL);

    expect((await screen.findByLabelText('Note')).props.value).toHaveLength(10_005);
  });

  test('keeps the text when the write fails', async () => {
    const app = await renderEditor();
    app.failStatements(/insert into "verse_note"/);
    await enterText('Note', 'So loved.');

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('So loved.');
  });
});

describe('saved verses', () => {
  test('lists a note with its verse', async () => {
    const app = await createTestApp({ translationId: 'web' });
    await app.write(saveNote, { verseId: VERSE_ID, body: 'So loved.' });

    await renderApp(app, '/verses');

    expect(await screen.findByRole('button', { name: 'John 3:16' })).toHaveTextContent(/So loved\./);
  });

  test('lists a highlight on the same words after a translation switch', async () => {
    const app = await createTestApp({ translationId: 'kjv' });
    await app.write(setHighlights, { verseIds: [45_016_025], colour: 'rose' });
    await importTranslation(app, 'web');

    await renderApp(app, '/verses?segment=highlights');

    expect(await screen.findByRole('button', { name: 'Romans 14:24' })).toHaveTextContent(/Now to him/);
  });

  test('lists consecutive verses of one colour as one passage', async () => {
    const app = await createTestApp({ translationId: 'web' });
    await app.write(setHighlights, { verseIds: [50_004_006, 50_004_007], colour: 'blue' });

    await renderApp(app, '/verses?segment=highlights');

    expect(await screen.findByText('Philippians 4:6–7')).toBeVisible();
  });

  test('reorders pins by accessibility action', async () => {
    const app = await createTestApp({ translationId: 'web' });
    for (const verseId of [1_001_001, 43_003_016])
      await app.write(setVersePinned, { verseId, isPinned: true });
    await renderApp(app, '/verses?segment=pins');

    fireEvent(await screen.findByLabelText('Reorder Genesis 1:1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await flushUpdates();

    expect((await app.read(listPinnedVerses)).map(({ verseId }) => verseId)).toEqual([1_001_001, 43_003_016]);
  });
});
