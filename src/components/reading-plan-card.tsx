import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getItemPath, getPlanDayPath } from '../core/links/routes';
import type { ReadingPlan } from '../core/reading/reading-plan-repository';
import { formatChapters } from '../core/reading/reading-schedule';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ProgressBar } from '../ui/progress-bar';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

interface ReadingPlanCardProps {
  plan: ReadingPlan;
  /** On the plan's own screen the card neither names the plan nor links to it. */
  isOnDetailScreen?: boolean;
}

export function ReadingPlanCard({ plan, isOnDetailScreen }: ReadingPlanCardProps): ReactNode {
  const { id, title, nextDay, dayCount, readDayCount } = plan;
  const position = nextDay ? `Day ${nextDay.day} of ${dayCount}` : 'Every day read';
  const texts = (
    <>
      <Text variant="overline" color="textSecondary">
        {isOnDetailScreen ? position : `${title} · ${position}`}
      </Text>
      <Text variant="title">{nextDay ? formatChapters(nextDay.chapterIds) : 'Finished'}</Text>
    </>
  );

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        {isOnDetailScreen ? (
          <Column style={styles.texts}>{texts}</Column>
        ) : (
          <Touchable
            accessibilityHint="Opens the plan"
            onPress={() => router.push(getItemPath('reading-plans', id))}
            style={styles.texts}
          >
            {texts}
          </Touchable>
        )}
        {nextDay && (
          <Button
            size="small"
            label="Read"
            aria-label={`Read ${formatChapters(nextDay.chapterIds)}`}
            onPress={() => router.push(getPlanDayPath(nextDay))}
          />
        )}
      </Row>
      <ProgressBar percent={(readDayCount * 100) / dayCount} label="Days read" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
