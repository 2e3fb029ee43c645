import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import {
  addHabitSkips,
  type DateRange,
  listSkipRanges,
  removeHabitSkips,
} from '../../core/habits/habit-skip-repository';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import type { LocalDate } from '../../lib/local-date';
import { CardList } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';

/** Lists the rest days from `startDate` on. */
export function SkipSection({ habitId, startDate }: { habitId: string; startDate: LocalDate }): ReactNode {
  const { formatDate } = useFormatter();
  const ranges = useDatabaseQuery(['skipRanges', habitId, startDate], (connection) =>
    listSkipRanges(connection, habitId, startDate),
  );
  const { mutate: addSkips } = useDatabaseMutation(addHabitSkips);
  const { mutate: removeSkips } = useDatabaseMutation(removeHabitSkips, {
    onSuccess: (_result, range) =>
      showToast('Rest removed', {
        label: 'Undo',
        onPress: () => addSkips({ ...range, appliesToAllHabits: false }),
      }),
  });
  const formatRange = (range: DateRange): string =>
    [...new Set([range.startDate, range.endDate])]
      .map((date) => formatDate(date, 'shortMonthDay'))
      .join(' – ');

  return (
    <CardList>
      <ListRow
        icon={Moon}
        title="Mark rest days"
        onPress={() => router.navigate({ pathname: '/habits/skip-form', params: { id: habitId } })}
      />
      {ranges?.map((range) => (
        <ListRow
          key={range.startDate}
          title={`Rest · ${formatRange(range)}`}
          trailing={
            <IconButton
              icon={X}
              variant="plain"
              label={`Remove rest, ${formatRange(range)}`}
              onPress={() => removeSkips({ habitId, ...range })}
              style={{ marginRight: -12 }}
            />
          }
        />
      ))}
    </CardList>
  );
}
