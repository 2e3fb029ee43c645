import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ExportedTable } from '../../db/table-classification';
import { useFormatter } from '../../hooks/use-formatter';
import { CardList } from '../../ui/card';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const LABELLED_TABLES: [ExportedTable, string][] = [
  ['journalEntry', 'Journal entries'],
  ['prayerRequest', 'Prayer requests'],
  ['verseNote', 'Verse notes'],
  ['highlight', 'Highlights'],
  ['pin', 'Pinned verses'],
  ['readingPlan', 'Reading plans'],
  ['chapterRead', 'Chapters read'],
  ['devotionalCompletion', 'Quiet times'],
  ['habit', 'Habits'],
  ['habitCheck', 'Habit checks'],
  ['goal', 'Goals'],
  ['checklist', 'Checklists'],
  ['deadline', 'Deadlines'],
  ['project', 'Projects'],
];

interface CountColumn {
  title: string;
  getCount: (table: ExportedTable) => number;
}

/** Shows the journal, and every other kind of record that some column has. */
export function CountTable({ columns }: { columns: CountColumn[] }): ReactNode {
  const { formatNumber } = useFormatter();
  const rows = LABELLED_TABLES.filter(
    ([table]) => table === 'journalEntry' || columns.some(({ getCount }) => getCount(table) > 0),
  );

  return (
    <CardList>
      <Row aria-hidden justify="flex-end" style={styles.row}>
        {columns.map(({ title }) => (
          <Text
            key={title}
            variant="overline"
            color="textSecondary"
            align="right"
            isCompact
            style={styles.cell}
          >
            {title}
          </Text>
        ))}
      </Row>
      {rows.map(([table, label]) => (
        <Row
          key={table}
          accessible
          role="group"
          aria-label={[label, ...columns.map(({ title, getCount }) => `${title} ${getCount(table)}`)].join(
            ', ',
          )}
          style={styles.row}
        >
          <Text variant="label" weight="regular" style={styles.label}>
            {label}
          </Text>
          {columns.map(({ title, getCount }) => (
            <Text key={title} variant="label" align="right" isCompact style={styles.cell}>
              {formatNumber(getCount(table))}
            </Text>
          ))}
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  label: { flex: 1 },
  cell: { minWidth: 72, fontVariant: ['tabular-nums'] },
});
