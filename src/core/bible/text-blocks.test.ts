import { BOOKS } from './books';
import { listVersePositions } from './reader-items';
import { buildTextBlocks } from './text-blocks';
import { assetBibleSource } from '../../../test/asset-bible-source';

function getBlockText({ segments }) {
  return segments.map(({ runs }) => runs.map(({ text }) => text).join('')).join(' ');
}

test('joins verses without a break into one paragraph', () => {
  const blocks = buildTextBlocks([
    { text: 'One.', layout: {} },
    { text: 'Two.', layout: {} },
  ]);

  expect(blocks.map(getBlockText)).toEqual(['One. Two.']);
});

test('splits a verse at its poetry lines', () => {
  const blocks = buildTextBlocks([
    {
      text: 'First; second.',
      layout: {
        breaks: [
          [0, 'line'],
          [7, 'indentedLine'],
        ],
      },
    },
  ]);

  expect(blocks.map((block) => [block.kind, getBlockText(block)])).toEqual([
    ['line', 'First;'],
    ['indentedLine', 'second.'],
  ]);
});

test('attaches a heading inside a verse to the block that follows it', () => {
  const blocks = buildTextBlocks([
    { text: 'Come. We will.', layout: { headings: [[6, 'label', 'Friends']] } },
  ]);

  expect(blocks.map(({ headings }) => headings)).toEqual([[], [{ kind: 'label', text: 'Friends' }]]);
});

test('gives a run every style whose range covers it', () => {
  const [block] = buildTextBlocks([
    { text: 'I am he.', layout: { wordsOfJesus: [[0, 8]], suppliedWords: [[5, 7]] } },
  ]);

  expect(block.segments[0].runs).toEqual([
    { text: 'I am ', styles: ['wordsOfJesus'] },
    { text: 'he', styles: ['wordsOfJesus', 'suppliedWords'] },
    { text: '.', styles: ['wordsOfJesus'] },
  ]);
});

test('positions a verse in its paragraph by the characters before it', () => {
  const verses = [
    { verseId: 1, text: 'abcdef' },
    { verseId: 2, text: 'gh' },
  ];

  expect(listVersePositions({ type: 'passage', verses })).toEqual([
    { verseId: 1, fraction: 0 },
    { verseId: 2, fraction: 0.75 },
  ]);
});

test.each(['web', 'kjv', 'ylt'])('keeps every character of the %s in its blocks', async (translationId) => {
  const archive = await assetBibleSource.open(translationId);
  // A line of poetry can end in a dash, which no space follows.
  const joinTexts = (texts) => texts.join(' ').replaceAll('— ', '—');
  const alteredBookNames = [];

  for (const { number, name } of BOOKS) {
    const verses = JSON.parse(Buffer.from(await archive.readBook(number)).toString()).map((record) => ({
      layout: {},
      ...record,
    }));
    if (joinTexts(buildTextBlocks(verses).map(getBlockText)) !== joinTexts(verses.map(({ text }) => text)))
      alteredBookNames.push(name);
  }

  expect(alteredBookNames).toEqual([]);
});
