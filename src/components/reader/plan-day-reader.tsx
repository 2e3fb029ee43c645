import type { ReactNode } from 'react';

import { toChapterRef } from '../../core/bible/books';
import { getActiveTranslation } from '../../core/bible/translation-repository';
import { type Chapter, getChapter } from '../../core/bible/verse-repository';
import type { PlanDay } from '../../core/reading/reading-plan-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { TranslationPrompt } from '../translation-prompt';
import { ScriptureReader } from './scripture-reader';

/** Shows all chapters of `planDays` in one scroll. */
export function PlanDayReader({ planDays }: { planDays: PlanDay[] }): ReactNode {
  const chapterIds = [...new Set(planDays.flatMap((planDay) => planDay.chapterIds))];
  const reading = useDatabaseQuery(['chapters', chapterIds], async (connection) => {
    const chapters: Chapter[] = [];
    for (const chapterId of chapterIds) chapters.push(await getChapter(connection, toChapterRef(chapterId)));
    return { chapters, translation: await getActiveTranslation(connection) };
  });

  if (!reading) return null;
  return reading.translation ? (
    <ScriptureReader translationId={reading.translation.id} chapters={reading.chapters} />
  ) : (
    <TranslationPrompt />
  );
}
