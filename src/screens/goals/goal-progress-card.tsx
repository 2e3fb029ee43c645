import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatGoalAmounts } from '../../components/goal-card';
import { calculateGoalPercent } from '../../core/goals/goal-progress';
import { addGoalProgress, type Goal } from '../../core/goals/goal-repository';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useFormatter } from '../../hooks/use-formatter';
import { useServices } from '../../hooks/use-services';
import { THOUSANDTHS_PER_UNIT } from '../../lib/amount';
import type { Formatter } from '../../lib/formatter';
import { countDaysBetween, type LocalDate } from '../../lib/local-date';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ProgressRing } from '../../ui/progress-ring';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

const MAX_RING_DIAMETER = 172;
const MAX_RING_TEXT_LENGTH = 22;
/** The screen margins, the card's padding and the two buttons. */
const WIDTH_BESIDE_RING = 202;

function describeRemainder(goal: Goal, today: LocalDate, { formatAmount, formatCount }: Formatter): string {
  const remainder = `${formatAmount(goal.targetThousandths - goal.currentThousandths)} to go`;
  if (goal.dueDate === null || goal.dueDate < today) return remainder;
  const dayCount = countDaysBetween(today, goal.dueDate);
  return `${remainder} · ${dayCount === 0 ? 'due today' : `${formatCount(dayCount, 'day')} left`}`;
}

export function GoalProgressCard({ goal }: { goal: Goal }): ReactNode {
  const { playHaptic } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const diameter = Math.min(MAX_RING_DIAMETER, useWindowDimensions().width - WIDTH_BESIDE_RING);
  const { mutate: addProgress } = useDatabaseMutation(addGoalProgress, { onSuccess: playHaptic });
  const percent = calculateGoalPercent(goal);
  const isCompleted = percent === 100;
  const amounts = formatGoalAmounts(goal, formatter);
  const fitsInRing = diameter === MAX_RING_DIAMETER && amounts.length <= MAX_RING_TEXT_LENGTH;
  useAnnouncement(amounts);

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <IconButton
          icon={Minus}
          label="Subtract 1"
          diameter={52}
          onPress={() => addProgress({ id: goal.id, deltaThousandths: -THOUSANDTHS_PER_UNIT })}
        />
        <ProgressRing percent={percent} diameter={diameter} strokeWidth={12}>
          <Text
            variant="display"
            maxFontSizeMultiplier={1}
            style={{ fontSize: diameter * 0.23, lineHeight: diameter * 0.27 }}
          >
            {percent}%
          </Text>
          {fitsInRing && (
            <Text variant="caption" color="textSecondary" align="center" isCompact>
              {amounts}
            </Text>
          )}
        </ProgressRing>
        <IconButton
          icon={Plus}
          label="Add 1"
          variant="primary"
          diameter={52}
          onPress={() => addProgress({ id: goal.id, deltaThousandths: THOUSANDTHS_PER_UNIT })}
        />
      </Row>
      {!fitsInRing && (
        <Text weight="medium" align="center">
          {amounts}
        </Text>
      )}
      <Text
        variant="caption"
        align="center"

        color={isCompleted ? 'primary' : 'textSecondary'}
        weight={isCompleted ? 'semibold' : 'regular'}
      >
        {isCompleted ? 'Completed' : describeRemainder(goal, today, formatter)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, paddingVertical: spacing.xxl },
});
