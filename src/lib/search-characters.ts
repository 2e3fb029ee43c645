/** Letters that neither FTS5's tokenizer nor Unicode decomposition folds. */
// prettier-ignore
export const LIGATURE_EXPANSIONS: Record<string, string> = {
  æ: 'ae', Æ: 'ae', œ: 'oe', Œ: 'oe', ß: 'ss', ﬁ: 'fi', ﬂ: 'fl', ø: 'o', Ø: 'o', ł: 'l', Ł: 'l',
  // The tokenizer reads U+02BC, the modifier apostrophe, as a letter.
  'ʼ': '’',
};

export const HYPHENS = ['-', '\u2010', '\u2011'];
export const APOSTROPHES = ["'", '’', '‘', '`', '´'];
