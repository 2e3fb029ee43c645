import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DevotionalFlow } from '../../core/devotional-flow/devotional-flow';
import { formatChapters } from '../../core/reading/reading-schedule';
import { useFormatter } from '../../hooks/use-formatter';
import type { Formatter } from '../../lib/formatter';
import { capitalize } from '../../lib/text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

function describeFlow({ steps, planDays, requestCount }: DevotionalFlow, { formatCount }: Formatter): string {
  const reading = formatChapters(planDays.flatMap(({ chapterIds }) => chapterIds));
  const parts = [
    reading || (steps.includes('verse') && 'today’s verse'),
    requestCount > 0 && formatCount(requestCount, 'prayer'),
    'journal',
  ];
  return capitalize(parts.filter(Boolean).join(' · '));
}

export const DevotionalFlowCard = memo(function DevotionalFlowCard({
  flow,
}: {
  flow: DevotionalFlow;
}): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <Card style={styles.card}>
      <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
        <Icon icon={flow.isCompleted ? Check : Sprout} color="primary" />
      </View>
      <Column fill>
        <Text weight="semibold">Quiet time</Text>
        <Text variant="caption" color="textSecondary">
          {flow.isCompleted ? 'Finished for today. Go in peace.' : describeFlow(flow, formatter)}
        </Text>
      </Column>
      {!flow.isCompleted && (
        <Button size="small" label="Begin" onPress={() => router.navigate('/devotional-flow')} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  badge: { padding: 10, borderRadius: radii.pill },
});
