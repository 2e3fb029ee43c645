import type { ReactElement } from 'react';

import { JournalEntryCard } from './journal-entry-card';
import type { JournalPreview } from '../../core/journal/journal-previews';
import { groupBy } from '../../lib/group-by';
import { getStartOfMonth, type LocalDate } from '../../lib/local-date';
import type { ListSection } from '../../ui/sectioned-list';

/** Returns one section a month. `renderHeader` receives the month's first day. */
export function buildEntrySections(
  entries: JournalPreview[],
  renderHeader: (month: LocalDate) => ReactElement,
): ListSection[] {
  return [...groupBy(entries, ({ date }) => getStartOfMonth(date))].map(([month, monthEntries]) => ({
    key: month,
    header: renderHeader(month),
    hasSeparateCards: true,
    rows: monthEntries.map((entry) => <JournalEntryCard key={entry.date} entry={entry} />),
  }));
}
