import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { buildEntrySections } from './entry-sections';
import {
  findEntryOneYearAgo,
  type JournalPreview,
  listEntryDates,
  listJournalPreviews,
} from '../../core/journal/journal-previews';
import { getEntryPath } from '../../core/links/routes';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { usePagedQuery } from '../../hooks/use-paged-query';
import type { LocalDate } from '../../lib/local-date';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function EntryList(): ReactNode {
  const today = useToday();
  const anniversaryEntry = useDatabaseQuery(['entryOneYearAgo', today], (connection) =>
    findEntryOneYearAgo(connection, today),
  );
  const { items, loadMore } = usePagedQuery(['journalPreviews'], (connection, limit) =>
    listJournalPreviews(connection, { limit }),
  );

  return (
    <SectionedList
      sections={items && buildEntrySections(items, (month) => <MonthHeader month={month} />)}
      onEndReached={loadMore}
      ListHeaderComponent={anniversaryEntry && <AnniversaryCard entry={anniversaryEntry} />}
      emptyState={
        <EmptyState
          title="No entries yet – write today’s prayer."
          action={{ label: 'Write', icon: Feather, onPress: () => router.push(getEntryPath(today)) }}
        />
      }
    />
  );
}

function MonthHeader({ month }: { month: LocalDate }): ReactNode {
  const { formatCount, formatDate } = useFormatter();
  const dates = useDatabaseQuery(['entryDates', month], (connection) => listEntryDates(connection, month));
  return (
    <SectionHeader
      title={formatDate(month, 'monthYear')}
      detail={dates && formatCount(dates.length, 'entry', 'entries')}
    />
  );
}

function AnniversaryCard({ entry }: { entry: JournalPreview }): ReactNode {
  return (
    <Card tone="accentContainer" onPress={() => router.push(getEntryPath(entry.date))} style={styles.card}>
      <Text variant="overline" color="accent">
        One year ago today
      </Text>
      <Text variant="excerpt" numberOfLines={2} style={styles.excerpt}>
        {entry.excerpt || entry.title}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.xs, marginBottom: spacing.md },
  excerpt: { fontStyle: 'italic', fontSize: 17, lineHeight: 26 },
});
