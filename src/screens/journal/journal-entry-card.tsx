import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { JournalPreview } from '../../core/journal/journal-previews';
import { getEntryPath } from '../../core/links/routes';
import { useFormatter } from '../../hooks/use-formatter';
import { getDayOfMonth } from '../../lib/local-date';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const MAX_CHIP_COUNT = 3;

export const JournalEntryCard = memo(function JournalEntryCard({
  entry,
}: {
  entry: JournalPreview;
}): ReactNode {
  const { date, title, excerpt, citationLabels } = entry;
  const colors = useColors();
  const { formatDate } = useFormatter();

  return (
    <Card onPress={() => router.push(getEntryPath(date))} style={styles.card}>
      <Column align="center" style={styles.date}>
        <Text variant="overline" color="textSecondary" isCompact>
          {formatDate(date, 'shortWeekday')}
        </Text>
        <Text variant="title" color="primary" isCompact>
          {getDayOfMonth(date)}
        </Text>
      </Column>
      <Column fill gap="xs" justify="center">
        {title !== null && (
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {excerpt !== '' && (
          <Text variant="excerpt" color="textSecondary" numberOfLines={2} style={styles.excerpt}>
            {excerpt}
          </Text>
        )}
        {citationLabels.length > 0 && (
          <Row wrap gap="xs" style={styles.chips}>
            {citationLabels.slice(0, MAX_CHIP_COUNT).map((label) => (
              <Row key={label} gap="xs" style={[styles.chip, { backgroundColor: colors.primaryContainer }]}>
                <Icon icon={BookOpen} color="primary" size={13} />
                <Text
                  variant="caption"
                  weight="medium"
                  color="primary"
                  isCompact
                  numberOfLines={1}
                  style={styles.chipLabel}
                >
                  {label}
                </Text>
              </Row>
            ))}
            {citationLabels.length > MAX_CHIP_COUNT && (
              <Text variant="caption" color="textSecondary">
                +{citationLabels.length - MAX_CHIP_COUNT}
              </Text>
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.md },
  date: { minWidth: 42, paddingTop: 2 },
  excerpt: { fontSize: 15, lineHeight: 23 },
  chips: { paddingTop: spacing.xs },
  chip: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
  chipLabel: { flexShrink: 1 },
});
