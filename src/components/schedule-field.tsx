import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CheckTarget } from './checkbox';
import { useFormatter } from '../hooks/use-formatter';
import { useSettings } from '../hooks/use-settings';
import { ALL_WEEKDAYS, listWeekdays, type Weekday } from '../lib/local-date';
import { Card } from '../ui/card';
import { dayCellStyle, DayCircle } from '../ui/day-circle';
import { Field } from '../ui/field';
import { SegmentedControl } from '../ui/segmented-control';
import { Row } from '../ui/stack';
import { spacing } from '../ui/tokens';

const MODE_OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'chosen', label: 'Chosen days' },
] as const;

interface ScheduleFieldProps {
  label: string;
  weekdays: Weekday[];
  error?: string;
  onChange: (weekdays: Weekday[]) => void;
}

export function ScheduleField({ label, weekdays, error, onChange }: ScheduleFieldProps): ReactNode {
  const { formatWeekday } = useFormatter();
  const settings = useSettings();
  const [mode, setMode] = useState<'daily' | 'chosen'>(
    weekdays.length === ALL_WEEKDAYS.length ? 'daily' : 'chosen',
  );
  // Kept while "Every day" is selected, so that switching back restores the choice.
  const [chosenWeekdays, setChosenWeekdays] = useState(mode === 'chosen' ? weekdays : []);

  function changeMode(nextMode: typeof mode): void {
    setMode(nextMode);
    onChange(nextMode === 'daily' ? ALL_WEEKDAYS : chosenWeekdays);
  }

  function setWeekdayChosen(changedWeekday: Weekday, isChosen: boolean): void {
    const nextWeekdays = ALL_WEEKDAYS.filter((weekday) =>
      weekday === changedWeekday ? isChosen : weekdays.includes(weekday),
    );
    setChosenWeekdays(nextWeekdays);
    onChange(nextWeekdays);
  }

  return (
    <Field label={label} error={error}>
      <Card style={styles.card}>
        <SegmentedControl label={label} options={MODE_OPTIONS} value={mode} onChange={changeMode} />
        {mode === 'chosen' && settings && (
          <Row style={styles.weekdays}>
            {listWeekdays(settings.weekStart).map((weekday) => (
              <CheckTarget
                key={weekday}
                label={formatWeekday(weekday, 'long')}
                isChecked={weekdays.includes(weekday)}
                onChange={(isChosen) => setWeekdayChosen(weekday, isChosen)}
                style={dayCellStyle}
              >
                <DayCircle isFilled={weekdays.includes(weekday)}>
                  {formatWeekday(weekday, 'narrow')}
                </DayCircle>
              </CheckTarget>
            ))}
          </Row>
        )}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  weekdays: { marginHorizontal: -spacing.xs },
});
