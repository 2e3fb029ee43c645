import { type Passage, removeDuplicatePassages } from './passage';
import { parseReferences } from './reference-parser';
import { BOOKS } from '../bible/books';

const ORDINAL = String.raw`(?:[1-3](?:st|nd|rd)? ?|(?:i{1,3}|first|second|third) )`;
const NUMBERED_BOOK = String.raw`${ORDINAL}(?:sa|ki|kg|ch|co|th|ti|pe|pt|jo|jn)[a-z]*`;
const QUANTITY_UNIT = String.raw` *(?:%|(?:times?|more|(?:minute|hour|day|week|month|year)s?)\b)`;
const VERSE_SEPARATOR = String.raw`(?:[:.]|,? ?(?:verses?|vv?\.?) ?)`;
const RANGE_END = String.raw`(?: ?[-–—] ?\d{1,3}(?:[:.]\d{1,3})?)?`;
const FURTHER_VERSES = String.raw`(?:(?:[;,] ?\d{1,3}:|, ?)(?!${NUMBERED_BOOK}\.? ?\d)\d{1,3}\b(?!${QUANTITY_UNIT})${RANGE_END})*`;

/** A word followed by a chapter, or by a chapter and verses. Only these reach the slower parser. */
const CANDIDATE_PATTERN = new RegExp(
  String.raw`\b(${NUMBERED_BOOK}|song of [a-z]+|[a-z]{2,})(\.?)[ \u00A0]*(?!${NUMBERED_BOOK}\.? ?\d)\d{1,3}(?:(${VERSE_SEPARATOR}\d{1,3})${RANGE_END}${FURTHER_VERSES}|${RANGE_END})[ab]?\b`,
  'gi',
);

const BOOK_NAMES = new Set([...BOOKS.map(({ name }) => name.toLowerCase()), 'psalm', 'song of songs']);
/** Abbreviations of books that are far more often words, months or names. */
const COMMON_WORD_PATTERN =
  /^(act|am|da|dan|ex|ha|he|ho|is|jam|jo|joe|jon|josh|la|ma|man|mar|mic|number|re|so|son|song)$/;
/** Book names that are also first names or ordinary words. */
const AMBIGUOUS_NAME_PATTERN =
  /^(acts|amos|daniel|esther|ezra|james|job|joel|john|jonah|joshua|jude|judges|luke|mark|matthew|micah|numbers|ruth|titus)$/;
const READING_CUE_PATTERN =
  /(\b((re)?read(ing)?|stud(y|ied|ying)|memori[sz]\w+|finished|in|through|(sermon|preached|meditat\w+) on):? +|\()$/i;
const FOLLOWING_CUE_PATTERN = /^ +(is|was|says|tells|reminds|teaches)\b/i;
const APPOINTMENT_CUE_PATTERN = /\b(call|ring|meet|met|visit|pick up) +$/i;
const QUANTITY_PATTERN = new RegExp(`^${QUANTITY_UNIT}`, 'i');
const CLOCK_SUFFIX_PATTERN = /^ ?[ap]\.?m\b/i;

/** Returns the distinct passages that `text` cites, and ignores prose such as "met Mark 2 times". */
export function findCitedPassages(text: string): Passage[] {
  const passages = [...text.matchAll(CANDIDATE_PATTERN)]
    .filter((match) => isCitation(match, text))
    .flatMap(([candidate]) => parseReferences(candidate));
  return removeDuplicatePassages(passages);
}

function isCitation(match: RegExpExecArray, text: string): boolean {
  const [candidate, typedName = '', fullStop, verse] = match;
  const name = typedName.toLowerCase();
  const textBefore = text.slice(Math.max(0, match.index - 24), match.index);
  const textAfter = text.slice(match.index + candidate.length);

  if (APPOINTMENT_CUE_PATTERN.test(textBefore) || CLOCK_SUFFIX_PATTERN.test(textAfter)) return false;
  // A full name takes no full stop, so that one ends a sentence.
  if (fullStop && BOOK_NAMES.has(name)) return false;
  if (verse)
    return (
      !COMMON_WORD_PATTERN.test(name) ||
      (typedName !== name && (name.length > 2 || name === 'ex' || fullStop !== ''))
    );

  const isNumberedBook = /^[1-3] ?[A-Z]/.test(typedName);
  if (!(BOOK_NAMES.has(name) || isNumberedBook || typedName === 'Ps') || QUANTITY_PATTERN.test(textAfter))
    return false;
  const isAloneOnLine = /(^|\n) *$/.test(textBefore) && /^[ .]*(\n|$)/.test(textAfter);
  return (
    !AMBIGUOUS_NAME_PATTERN.test(name) ||
    READING_CUE_PATTERN.test(textBefore) ||
    (typedName !== name && FOLLOWING_CUE_PATTERN.test(textAfter)) ||
    isAloneOnLine
  );
}
