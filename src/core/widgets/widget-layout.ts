import type { WidgetHabit } from '../../services/widget-service';

export type WidgetSize = 'small' | 'medium';

/** In points, on a phone that is 390 points wide. */
export const WIDGET_WIDTHS: Record<WidgetSize, number> = { small: 158, medium: 338 };
export const WIDGET_HEIGHT = 158;

export const WIDGET_HILL_HEIGHTS: Record<WidgetSize, number> = { small: 56, medium: 48 };
export const WIDGET_LANDSCAPE_PERIODS = { light: 'morning', dark: 'night' } as const;

/** The padding above a verse, and the hills and glow below it. */
export const VERSE_VERTICAL_INSET = 68;

/** A small widget must hold "1 Thessalonians" on one line. */
export function getReferenceFontSize(reference: string, size: WidgetSize): number {
  if (size === 'medium') return 26;
  return reference.length <= 15 ? 19 : 15;
}

/** A longer verse is set smaller, so that it is cut only when it does not fit at the smallest size. */
export function getVerseTypography(text: string): { fontSize: number; lineHeight: number } {
  if (text.length <= 90) return { fontSize: 17, lineHeight: 24 };
  return text.length <= 140 ? { fontSize: 15, lineHeight: 21 } : { fontSize: 13, lineHeight: 17 };
}

export function countCheckedHabits(habits: WidgetHabit[]): number {
  return habits.filter(({ isChecked }) => isChecked).length;
}

/** When `habits` exceed `rowCount`, the unchecked come first, so that each can be reached on the widget. */
export function selectVisibleHabits(habits: WidgetHabit[], rowCount: number): WidgetHabit[] {
  if (habits.length <= rowCount) return habits;
  return [
    ...habits.filter(({ isChecked }) => !isChecked),
    ...habits.filter(({ isChecked }) => isChecked),
  ].slice(0, rowCount);
}
