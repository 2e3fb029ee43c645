import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getPlainText, normalizeSpacing, replaceText, type VerseDraft } from './verse-draft';

const MATTHEW = 40;
const ROMANS = 45;
const DOXOLOGY_OPENINGS = ['Now to him', 'but now is revealed', 'to the only wise God'];

function getDraft(drafts: VerseDraft[], book: number, chapter: number, verse: number): VerseDraft {
  const draft = drafts.find((item) => item.book === book && item.chapter === chapter && item.verse === verse);
  if (!draft) throw new Error(`The source has no text for book ${book}, chapter ${chapter}, verse ${verse}`);
  return draft;
}

/** Corrects the misprints that `errata.tsv` lists. */
export function applyErrata(drafts: VerseDraft[], translationId: string): void {
  const rows = readFileSync(path.join(__dirname, 'errata.tsv'), 'utf8')
    .split('\n')
    .map((line) => line.split('\t'));

  for (const [rowTranslationId, book, chapter, verse, originalText, correctedText = ''] of rows) {
    if (rowTranslationId !== translationId) continue;
    const draft = getDraft(drafts, Number(book), Number(chapter), Number(verse));
    const matchCount = replaceText(draft, new RegExp(`\\b${originalText}\\b`, 'g'), correctedText);
    if (matchCount !== 1) {
      throw new Error(
        `"${originalText}" occurs ${matchCount} times in ${translationId} ${book} ${chapter}:${verse}; expected 1`,
      );
    }
  }
}

/** Gives the WEB's verses the KJV's numbers, and keeps its own as the displayed numbers. */
export function renumberWebVerses(drafts: VerseDraft[]): void {
  const transposedDrafts = [getDraft(drafts, MATTHEW, 23, 13), getDraft(drafts, MATTHEW, 23, 14)];
  for (const draft of transposedDrafts) {
    Object.assign(draft, {
      verse: draft.verse === 13 ? 14 : 13,
      displayChapter: 23,
      displayVerse: draft.verse,
    });
  }

  // The source appends Romans 14:24-26, the KJV's 16:25-27, to 14:23.
  let previousDraft = getDraft(drafts, ROMANS, 14, 23);
  for (const [index, opening] of DOXOLOGY_OPENINGS.entries()) {
    const offset = getPlainText(previousDraft).indexOf(opening);
    if (offset < 0) throw new Error(`Romans 14:23 of the source does not contain "${opening}"`);
    const draft: VerseDraft = {
      book: ROMANS,
      chapter: 16,
      verse: 25 + index,
      displayChapter: 14,
      displayVerse: 24 + index,
      characters: previousDraft.characters.splice(offset),
      footnotes: previousDraft.footnotes.splice(0),
    };
    normalizeSpacing(previousDraft);
    drafts.splice(drafts.indexOf(previousDraft) + 1, 0, draft);
    previousDraft = draft;
  }
}
