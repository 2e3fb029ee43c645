import { type SampleContext, shiftContext } from './sample-context';
import { saveJournalEntry } from '../../src/core/journal/journal-repository';

const ENTRIES: [dayOffset: number, title: string, body: string][] = [
  [
    0,
    'Asleep in the boat',
    'Lord, You were calm when everyone else was afraid. Teach me that kind of rest.\n\nI read Mark 4:39 twice this morning. The storm I keep watching is the test results on Friday. Speak to it, or speak to me.',
  ],
  [-1, '', 'Thank You for the frost on the field, and for ten quiet minutes before the house woke.'],
  [
    -3,
    'An open diary',
    'The week is already full and I have not asked You about any of it. Proverbs 16:9 again. Move whatever You want to move.',
  ],
  [-4, '', 'I was sharp with Sam at bedtime. Forgive me, and give me the words to say sorry at breakfast.'],
  [
    -6,
    'Enough for today',
    'We read Psalm 23 at small group. Miriam said that sheep do not store grass. Help me to live on what You give each day.',
  ],
  [
    -8,
    '',
    'For the new family at number twelve: a warm house, kind neighbours and a friend for their girl at school.',
  ],
  [
    -11,
    'A clean page',
    'No grand promises this time. Keep me close, keep me honest, and keep me coming back. Lamentations 3:22-23',
  ],
  [
    -19,
    'Candles',
    'The church was dark, and then one flame went from hand to hand. John 1:5 never felt so plain.',
  ],
  [-27, '', 'Tired tonight. You know the rest.'],
  [
    -365,
    '',
    'The lease ends in June and nothing is settled. You have never left us without a roof. Help me to remember that.',
  ],
];

export async function insertJournalEntries({ connection, context }: SampleContext): Promise<void> {
  for (const [dayOffset, title, body] of ENTRIES) {
    const entryContext = shiftContext(context, dayOffset);
    await saveJournalEntry(connection, { date: entryContext.today, title, body }, entryContext);
  }
}
