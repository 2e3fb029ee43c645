import { normalizeCharacters, type SearchTerm } from './search-query';
import { collapseWhitespace } from '../../lib/text';
import type { TextRange } from '../bible/verse-record';

const SNIPPET_LEAD_LENGTH = 40;
const SNIPPET_LENGTH = 150;
const TOKEN_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

export interface TextPart {
  text: string;
  isMatch: boolean;
}

/** Removes the differences that search ignores: case, accents and ligatures. */
function foldText(text: string): string {
  const isAscii = !/[^\n -~]/.test(text);
  return (
    isAscii
      ? text
      : normalizeCharacters(text)
          .normalize('NFD')
          .replace(/[\u0300-\u036F]/g, '')
  ).toLowerCase();
}

function listTokens(foldedText: string): string[] {
  return foldedText.match(TOKEN_PATTERN) ?? [];
}

/** Prepares a short text for `createTextMatcher`, with the two forms that the FTS5 indexes hold. */
export function toSearchableText(text: string): string {
  const foldedText = foldText(text);
  return ` ${listTokens(foldedText.includes('-') ? `${foldedText} ${foldedText.replaceAll('-', '')}` : foldedText).join(' ')} `;
}

export function createTextMatcher(terms: SearchTerm[]): (searchableText: string) => boolean {
  const substringsByTerm = terms.map(({ spellings, isPrefix }) =>
    spellings.map((spelling) => ` ${listTokens(foldText(spelling)).join(' ')}${isPrefix ? '' : ' '}`),
  );
  return (searchableText) =>
    substringsByTerm.every((substrings) =>
      substrings.some((substring) => searchableText.includes(substring)),
    );
}

/** Returns the ranges of adjacent matching words. Where a range has the whole query, single words are left out. */
function findMatchRanges(text: string, terms: SearchTerm[]): TextRange[] {
  const patterns = terms.map(({ word, isPrefix }) => ({
    letters: listTokens(foldText(word)).join(''),
    isPrefix,
    spansSpaces: word.includes('-'),
  }));
  const tokens = [...text.matchAll(TOKEN_PATTERN)].map(({ 0: token, index }) => ({
    letters: foldText(token).replace("'", ''),
    start: index,
    end: index + token.length,
  }));

  /** One word of the query can be several tokens of the text: "Bethel" is "Beth-el". */
  function findMatchEnd(tokenIndex: number, letters: string, pattern: (typeof patterns)[number]): number {
    const token = tokens[tokenIndex];
    if (!token) return 0;
    if (pattern.isPrefix ? token.letters.startsWith(letters) : token.letters === letters) return token.end;
    const canContinue =
      letters.startsWith(token.letters) &&
      (pattern.spansSpaces || /['-]/.test(foldText(text.charAt(token.end))));
    return canContinue ? findMatchEnd(tokenIndex + 1, letters.slice(token.letters.length), pattern) : 0;
  }

  const matches: { range: TextRange; matchedPatterns: Set<object> }[] = [];
  tokens.forEach(({ start }, tokenIndex) => {
    for (const pattern of patterns) {
      const end = findMatchEnd(tokenIndex, pattern.letters, pattern);
      if (end === 0) continue;
      const lastMatch = matches.at(-1);
      if (lastMatch && start <= lastMatch.range[1] + 1) {
        lastMatch.range[1] = Math.max(lastMatch.range[1], end);
        lastMatch.matchedPatterns.add(pattern);
      } else {
        matches.push({ range: [start, end], matchedPatterns: new Set([pattern]) });
      }
    }
  });
  const phraseMatches = matches.filter(({ matchedPatterns }) => matchedPatterns.size === patterns.length);
  return (phraseMatches.length > 0 ? phraseMatches : matches).map(({ range }) => range);
}

function splitText(text: string, ranges: TextRange[], [start, end]: TextRange): TextPart[] {
  const offsets = [start, ...ranges.flat().map((offset) => Math.min(end, Math.max(start, offset)))];
  return offsets
    .map((offset, index) => ({
      text: text.slice(offset, offsets[index + 1] ?? end),
      isMatch: index % 2 === 1,
    }))
    .filter((part) => part.text !== '');
}

export function markMatches(text: string, terms: SearchTerm[]): TextPart[] {
  return splitText(text, findMatchRanges(text, terms), [0, text.length]);
}

/** Returns whole words around the longest match, with an ellipsis where the text continues. */
export function buildSnippet(fullText: string, terms: SearchTerm[]): TextPart[] {
  const text = collapseWhitespace(fullText);
  const ranges = findMatchRanges(text, terms);
  const [matchStart] = ranges.reduce(
    (longest, range) => (range[1] - range[0] > longest[1] - longest[0] ? range : longest),
    [0, 0],
  );
  const start =
    text.lastIndexOf(' ', Math.min(matchStart - SNIPPET_LEAD_LENGTH, text.length - SNIPPET_LENGTH)) + 1;
  const end = `${text} `.indexOf(' ', Math.min(text.length, start + SNIPPET_LENGTH));

  const ellipsis = [{ text: '…', isMatch: false }];
  return [
    ...(start > 0 ? ellipsis : []),
    ...splitText(text, ranges, [start, end]),
    ...(end < text.length ? ellipsis : []),
  ];
}
