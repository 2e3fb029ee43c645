import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PreviewFrame, PreviewText, type WidgetPreviewProps } from './widget-preview-parts';
import { countCheckedHabits, selectVisibleHabits } from '../../core/widgets/widget-layout';
import type { HabitsWidgetContent, WidgetHabit } from '../../services/widget-service';
import { CheckMark } from '../../ui/check-mark';
import { ProgressBar } from '../../ui/progress-bar';
import { ProgressRing } from '../../ui/progress-ring';
import { Column, Row } from '../../ui/stack';
import { useColors } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';

const MEDIUM_ROW_COUNT = 3;

export function HabitsWidgetPreview({ content, size }: WidgetPreviewProps<HabitsWidgetContent>): ReactNode {
  const colors = useColors();
  const Layout = size === 'small' ? SmallLayout : MediumLayout;
  return (
    <PreviewFrame name="Today’s habits" size={size} style={{ borderWidth: 1, borderColor: colors.border }}>
      {content.dueHabits.length > 0 ? (
        <Layout habits={content.dueHabits} />
      ) : (
        <Column gap="xs" style={styles.inset}>
          <Heading />
          <PreviewText variant="excerpt" numberOfLines={4}>
            {content.emptyMessage}
          </PreviewText>
        </Column>
      )}
    </PreviewFrame>
  );
}

function SmallLayout({ habits }: { habits: WidgetHabit[] }): ReactNode {
  const checkedCount = countCheckedHabits(habits);
  return (
    <Column fill style={styles.inset}>
      <Heading />
      <Column fill>
        <PreviewText
          variant="display"
          style={styles.smallCount}
        >{`${checkedCount} of ${habits.length}`}</PreviewText>
      </Column>
      <HabitRows habits={selectVisibleHabits(habits, 1)} />
      <ProgressBar percent={(checkedCount * 100) / habits.length} label="Habits done" />
    </Column>
  );
}

function MediumLayout({ habits }: { habits: WidgetHabit[] }): ReactNode {
  const checkedCount = countCheckedHabits(habits);
  const hiddenCount = habits.length - MEDIUM_ROW_COUNT;
  return (
    <Row fill gap="lg" style={styles.mediumLayout}>
      <Column gap="xs" align="center">
        <ProgressRing percent={(checkedCount * 100) / habits.length} diameter={88} strokeWidth={7}>
          <PreviewText
            variant="title"
            style={styles.ringCount}
          >{`${checkedCount}/${habits.length}`}</PreviewText>
        </ProgressRing>
        {hiddenCount > 0 && (
          <PreviewText variant="caption" color="textSecondary">{`+${hiddenCount} more`}</PreviewText>
        )}
      </Column>
      <Column fill>
        <HabitRows habits={selectVisibleHabits(habits, MEDIUM_ROW_COUNT)} />
      </Column>
    </Row>
  );
}

function Heading(): ReactNode {
  return (
    <PreviewText variant="overline" color="textSecondary" style={styles.heading}>
      Habits
    </PreviewText>
  );
}

function HabitRows({ habits }: { habits: WidgetHabit[] }): ReactNode {
  return habits.map(({ id, title, isChecked }) => (
    <Row key={id} gap="sm" style={styles.habitRow}>
      <CheckMark isChecked={isChecked} />
      <PreviewText variant="label" numberOfLines={2} style={styles.habitTitle}>
        {title}
      </PreviewText>
    </Row>
  ));
}

const styles = StyleSheet.create({
  inset: { padding: spacing.lg },
  mediumLayout: { paddingHorizontal: spacing.lg },
  heading: { fontSize: 11 },
  smallCount: { fontSize: 28 },
  ringCount: { fontSize: 20 },
  habitRow: { height: sizes.touchTarget },
  habitTitle: { flex: 1, lineHeight: 17 },
});
