import { parseOsisFragment, type PendingMarkup } from './osis-parser';
import { normalizeSpacing, type VerseDraft } from './verse-draft';

const ENTRY_PATTERN = /^(.+) (\d+):(\d+)\n([^]*)/;
const GLOSSARY_PATTERN = /<div [^>]*type="glossary"[^]*/;

/** Reads the 66 books from the output of SWORD's `mod2imp`. */
export function readImpVerses(source: string): VerseDraft[] {
  const entries = source.split('$$$').flatMap((entry) => {
    const [, bookName, chapter, verse, fragment = ''] = ENTRY_PATTERN.exec(entry) ?? [];
    // Chapter 0 holds introductions and, in Hosea, a stray copy of another book.
    return bookName && chapter !== '0'
      ? [{ bookName, chapter: Number(chapter), verse: Number(verse), fragment }]
      : [];
  });
  const bookNames = [...new Set(entries.map(({ bookName }) => bookName))];
  const canonicalNames = [
    ...bookNames.slice(0, bookNames.indexOf('Malachi') + 1),
    ...bookNames.slice(bookNames.indexOf('Matthew')),
  ];

  return canonicalNames.flatMap((name, index) =>
    readBook(
      index + 1,
      entries.filter(({ bookName }) => bookName === name),
    ),
  );
}

function readBook(
  book: number,
  entries: { chapter: number; verse: number; fragment: string }[],
): VerseDraft[] {
  const drafts: VerseDraft[] = [];
  let pendingMarkup: PendingMarkup = {};

  for (const { chapter, verse, fragment } of entries) {
    const parsedFragment = parseOsisFragment(repairFragment(fragment), pendingMarkup);
    const { characters, footnotes } = parsedFragment;
    const draft = { book, chapter, verse, characters, footnotes };
    pendingMarkup = parsedFragment.pendingMarkup;
    normalizeSpacing(draft);

    if (characters.length > 0) drafts.push(draft);
    // The footnote of an omitted verse explains the omission, so the preceding verse keeps it.
    else drafts.at(-1)?.footnotes.push(...footnotes.map((footnote) => `Verse ${verse}: ${footnote}`));
  }

  const lastDraft = drafts.at(-1);
  if (lastDraft) lastDraft.colophon = pendingMarkup.headingsBefore?.[0]?.text;
  return drafts;
}

function repairFragment(fragment: string): string {
  return fragment
    .replace(GLOSSARY_PATTERN, '')
    .replaceAll('¶', '')
    .replaceAll('\\nd ', '<divineName>')
    .replaceAll('\\+nd*', '</divineName>');
}
