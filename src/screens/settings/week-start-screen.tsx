import type { ReactNode } from 'react';

import { DetailScreen } from '../../components/detail-screen';
import { changeWeekStart } from '../../core/checklists/checklist-reset';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useFormatter } from '../../hooks/use-formatter';
import { useSettings } from '../../hooks/use-settings';
import { ALL_WEEKDAYS } from '../../lib/local-date';
import { CardList } from '../../ui/card';
import { RadioRow } from '../../ui/radio-row';

export function WeekStartScreen(): ReactNode {
  const { formatWeekday } = useFormatter();
  const settings = useSettings();
  const { mutate: saveWeekStart } = useDatabaseMutation(changeWeekStart);
  return (
    <DetailScreen
      title="Week starts on"
      subtitle="Calendars begin on this day, and weekly checklists reset on it."
    >
      <CardList role="radiogroup" aria-label="Week starts on">
        {ALL_WEEKDAYS.map((weekday) => (
          <RadioRow
            key={weekday}
            title={formatWeekday(weekday, 'long')}
            isSelected={weekday === settings?.weekStart}
            onPress={() => saveWeekStart(weekday)}
          />
        ))}
      </CardList>
    </DetailScreen>
  );
}
