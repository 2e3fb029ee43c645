import type { ReactNode } from 'react';

import { CheckTarget } from './checkbox';
import { setHabitCheck } from '../core/habits/habit-check-repository';
import type { HabitDayStatus } from '../core/habits/habit-history';
import type { Habit } from '../core/habits/habit-repository';
import type { HabitDay } from '../core/habits/habit-summaries';
import { useDatabaseMutation } from '../hooks/use-database-mutation';
import { useFormatter } from '../hooks/use-formatter';
import type { TouchableProps } from '../ui/touchable';

const STATUS_HINTS: Partial<Record<HabitDayStatus, string>> = {
  skipped: 'Rest day',
  unscheduled: 'Not scheduled',
};

/** The checkbox of one day of a habit, for any drawing. */
export function HabitDayTarget({
  habit,
  day: { date, status },
  ...props
}: TouchableProps & { habit: Habit; day: HabitDay }): ReactNode {
  const { formatDate } = useFormatter();
  const { mutate: saveCheck } = useDatabaseMutation(setHabitCheck);
  return (
    <CheckTarget
      label={`${habit.title}, ${formatDate(date, 'weekdayMonthDay')}`}
      accessibilityHint={STATUS_HINTS[status]}
      isChecked={status === 'checked'}
      onChange={(isChecked) => saveCheck({ habitId: habit.id, date, isChecked })}
      {...props}
    />
  );
}
