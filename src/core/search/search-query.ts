import { APOSTROPHES, HYPHENS, LIGATURE_EXPANSIONS } from '../../lib/search-characters';

const MAX_TERM_COUNT = 32;

const LIGATURE_PATTERN = new RegExp(`[${Object.keys(LIGATURE_EXPANSIONS).join('')}]`, 'g');
const HYPHEN_PATTERN = new RegExp(`[${HYPHENS.join('')}]`, 'g');
const APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES.join('')}]`, 'g');
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['-][\p{L}\p{N}\p{M}]+)*/gu;

/** One word of a query. It holds only letters, digits, hyphens and apostrophes, so never query syntax. */
export interface SearchTerm {
  word: string;
  /** `word`, and the forms that differ from it by a hyphen or an apostrophe. */
  spellings: string[];
  isPrefix: boolean;
}

/** Expands ligatures, and replaces every kind of hyphen and apostrophe with the ASCII one. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(LIGATURE_PATTERN, (character) => LIGATURE_EXPANSIONS[character] ?? character)
    .replace(HYPHEN_PATTERN, '-')
    .replace(APOSTROPHE_PATTERN, "'");
}

export function parseSearchQuery(query: string): SearchTerm[] {
  const words = (normalizeCharacters(query).toLowerCase().match(WORD_PATTERN) ?? []).slice(0, MAX_TERM_COUNT);
  return words.map((word, index) => {
    const isLast = index === words.length - 1;
    const spellings = [word, word.replaceAll('-', ''), word.replace(/nt$/, "n't")];
    // "gods love" means a possessive, while "gods" alone does not.
    if (!isLast) spellings.push(word.replace(/([a-z]{3})s$/, "$1's"));
    // As a prefix, the token "s" of "Lord's" would match "Lord said".
    return { word, spellings: [...new Set(spellings)], isPrefix: isLast && !/'[sdm]$/.test(word) };
  });
}

function quotePhrases(phrases: string[], isPrefix: boolean): string {
  return `(${[...new Set(phrases)].map((phrase) => `"${phrase}"${isPrefix ? '*' : ''}`).join(' OR ')})`;
}

/** Returns an FTS5 expression for texts that contain every term. */
export function buildAllTermsExpression(terms: SearchTerm[]): string {
  return terms.map(({ spellings, isPrefix }) => quotePhrases(spellings, isPrefix)).join(' AND ');
}

/** Returns an FTS5 expression for texts that contain the terms in sequence. */
export function buildPhraseExpression(terms: SearchTerm[], isPrefix: boolean): string {
  const phrase = terms.map(({ word }) => word).join(' ');
  return quotePhrases([phrase, phrase.replaceAll('-', '')], isPrefix);
}
