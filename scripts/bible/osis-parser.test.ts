import { parseOsisFragment, type PendingMarkup } from './osis-parser';
import { normalizeSpacing, toVerseRecord } from './verse-draft';
import type { VerseRecord } from '../../src/core/bible/verse-record';

function parseVerse(fragment: string, initialMarkup: PendingMarkup = {}): VerseRecord {
  const { characters, footnotes } = parseOsisFragment(fragment, initialMarkup);
  const draft = { book: 1, chapter: 1, verse: 1, characters, footnotes };
  normalizeSpacing(draft);
  return toVerseRecord(draft, 'web');
}

test('keeps only the text of a word element', () => {
  expect(parseVerse('<w lemma="strong:G2424">Jesus</w> <w lemma="strong:G1145">wept</w>.').text).toBe(
    'Jesus wept.',
  );
});

test('inserts a space for a footnote between two words', () => {
  expect(parseVerse('born<note>Or, unique</note>Son').text).toBe('born Son');
});

test('inserts no space for a footnote before punctuation', () => {
  expect(parseVerse('coins<note>Copper coins</note>?').text).toBe('coins?');
});

test('omits the origin reference from a footnote', () => {
  const { layout } = parseVerse('God<note><reference type="annotateRef">1:1 </reference>Elohim</note>');

  expect(layout?.footnotes).toEqual(['Elohim']);
});

test('inserts a space after an ampersand in a footnote', () => {
  expect(parseVerse('Bethsphage<note>TR &amp;NU</note>').layout?.footnotes).toEqual(['TR & NU']);
});

test('separates a title from the verse text', () => {
  expect(parseVerse('<title type="psalm">By David.</title> Praise Yahweh')).toMatchObject({
    text: 'Praise Yahweh',
    layout: { headings: [[0, 'title', 'By David.']] },
  });
});

test('converts line levels to break kinds', () => {
  const { layout } = parseVerse('<l level="1" sID="a"/>One<l eID="a"/><l level="2" sID="b"/>two<l eID="b"/>');

  expect(layout?.breaks).toEqual([
    [0, 'line'],
    [4, 'indentedLine'],
  ]);
});

test('applies a trailing paragraph milestone to the next verse', () => {
  const { pendingMarkup } = parseOsisFragment('One.<div sID="a" type="x-p"/>', {});

  expect(parseVerse('Two.', pendingMarkup).layout?.breaks).toEqual([[0, 'paragraph']]);
});

test('records a range for each of two nested styles', () => {
  const { layout } = parseVerse('<q who="Jesus">I am <transChange type="added">he</transChange>.</q>');

  expect(layout).toEqual({ wordsOfJesus: [[0, 8]], suppliedWords: [[5, 7]] });
});
