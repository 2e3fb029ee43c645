import { type SampleContext, shiftContext } from './sample-context';
import { setHighlights } from '../../src/core/verses/highlight-repository';
import { saveNote } from '../../src/core/verses/note-repository';
import { setVersePinned } from '../../src/core/verses/pin-repository';

export async function insertVerseAnnotations({ connection, context }: SampleContext): Promise<void> {
  for (const verseId of [50_004_006, 62_004_019, 19_023_001])
    await setVersePinned(connection, { verseId, isPinned: true }, context);

  await saveNote(
    connection,
    {
      verseId: 45_008_028,
      body: 'Gran had this on her kitchen wall. The good is in the next verse: becoming like Him.',
    },
    shiftContext(context, -20),
  );
  await saveNote(
    connection,
    { verseId: 41_004_038, body: 'They doubted that He cared, not that He could.' },
    shiftContext(context, -2),
  );
  await saveNote(
    connection,
    { verseId: 19_023_001, body: 'Enough for today is what He promises.' },
    shiftContext(context, -1),
  );

  await setHighlights(connection, { verseIds: [23_040_031], colour: 'blue' }, shiftContext(context, -30));
  await setHighlights(
    connection,
    { verseIds: [45_008_038, 45_008_039], colour: 'rose' },
    shiftContext(context, -20),
  );
  await setHighlights(connection, { verseIds: [40_011_028], colour: 'green' }, shiftContext(context, -9));
  await setHighlights(connection, { verseIds: [19_023_003], colour: 'yellow' }, shiftContext(context, -6));
}
