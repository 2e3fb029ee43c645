import type { ReactNode } from 'react';

import { useFormatter } from '../hooks/use-formatter';
import { useServices } from '../hooks/use-services';
import type { DateTimePickerProps } from '../services/date-time-picker';

export function DateTimeInput(props: Omit<DateTimePickerProps, 'formattedValue'>): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatter();
  return (
    <DateTimePicker
      {...props}
      formattedValue={
        props.mode === 'date' ? formatDate(props.value, 'shortMonthDayYear') : formatTime(props.value)
      }
    />
  );
}
