import type { LocalDate } from '../../lib/local-date';
import type { ChapterRef } from '../bible/books';
import { toVerseRef, type VerseId } from '../bible/verse-ref';

/** `bible` is the reader in its tab; `passage` is the same reader pushed over the current screen. */
type ReaderRoute = 'bible' | 'passage';

export function getChapterPath({ book, chapter }: ChapterRef, route: ReaderRoute = 'passage'): string {
  return `/${route}/${book}/${chapter}`;
}

export function getVersePath(verseId: VerseId, route: ReaderRoute = 'passage'): string {
  const ref = toVerseRef(verseId);
  return `${getChapterPath(ref, route)}?verse=${ref.verse}`;
}

export function getNotePath(verseId: VerseId): string {
  return `/verses/${verseId}/note`;
}

export function getEntryPath(date: LocalDate, { focusesBody = false } = {}): string {
  return `/journal/${date}${focusesBody ? '?focus=body' : ''}`;
}

export type ItemCollection =
  'goals' | 'habits' | 'checklists' | 'deadlines' | 'projects' | 'prayers' | 'reading-plans';

export function getItemPath(collection: ItemCollection, id: string): string {
  return `/${collection}/${encodeURIComponent(id)}`;
}

export function getFormPath(collection: ItemCollection, id: string): string {
  return `/${collection}/form?id=${encodeURIComponent(id)}`;
}

export function getPlanDayPath({ planId, day }: { planId: string; day: number }): string {
  return `${getItemPath('reading-plans', planId)}/${day}`;
}
