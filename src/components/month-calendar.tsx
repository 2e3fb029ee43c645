import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../hooks/use-current-time';
import { useFormatter } from '../hooks/use-formatter';
import { useSettings } from '../hooks/use-settings';
import {
  getDayOfMonth,
  getStartOfMonth,
  listWeekdays,
  listWeeks,
  addDays,
  type LocalDate,
} from '../lib/local-date';
import { Card } from '../ui/card';
import { ColorDot } from '../ui/color-dot';
import { dayCellStyle, DayCircle } from '../ui/day-circle';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useAnnouncement } from '../ui/use-announcement';

const MAX_DOT_COUNT = 3;

export interface DayMarker {
  dotColors: string[];
  /** What the dots mean, for the day's accessibility label. */
  description: string;
}

interface MonthCalendarProps {
  /** The first day of the month shown. */
  month: LocalDate;
  selectedDate?: LocalDate;
  /** Always draws six weeks, so that the month buttons stay in place in a sheet. */
  hasFixedHeight?: boolean;
  getMarker: (date: LocalDate) => DayMarker | undefined;
  onChangeMonth: (month: LocalDate) => void;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthCalendar({
  month,
  selectedDate,
  hasFixedHeight,
  getMarker,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const { formatDate, formatWeekday } = useFormatter();
  const weekStart = useSettings()?.weekStart;
  const nextMonth = getStartOfMonth(month, 1);
  const title = formatDate(month, 'monthYear');
  useAnnouncement(title);

  if (weekStart === undefined) return null;
  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="heading" role="heading" isCompact style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => onChangeMonth(getStartOfMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => onChangeMonth(nextMonth)}
        />
      </Row>
      <Row aria-hidden>
        {listWeekdays(weekStart).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            isCompact
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </Row>
      {listWeeks(month, hasFixedHeight ? addDays(month, 5 * 7) : addDays(nextMonth, -1), weekStart).map(
        (week) => (
          <Row key={week[0]}>
            {week.map((date) =>
              date >= month && date < nextMonth ? (
                <CalendarDay
                  key={date}
                  date={date}
                  marker={getMarker(date)}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              ) : (
                <View key={date} style={dayCellStyle} />
              ),
            )}
          </Row>
        ),
      )}
    </Card>
  );
}

interface CalendarDayProps {
  date: LocalDate;
  marker: DayMarker | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function CalendarDay({ date, marker, isSelected, onPress }: CalendarDayProps): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const isToday = useToday() === date;
  const label = [isToday && 'Today', formatDate(date, 'weekdayMonthDay'), marker?.description]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={dayCellStyle}
    >
      <DayCircle isFilled={isSelected} emptyStyle={isToday ? 'ring' : 'none'} emptyTextColor="text">
        {getDayOfMonth(date)}
      </DayCircle>
      <Row style={styles.dots}>
        {marker?.dotColors.slice(0, MAX_DOT_COUNT).map((color, index) => (
          <ColorDot key={index} diameter={5} color={isSelected ? colors.onPrimary : color} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  title: { flex: 1, paddingLeft: 10 },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  dots: { position: 'absolute', bottom: 7, gap: 2 },
});
