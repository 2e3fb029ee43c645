import type { ReactNode } from 'react';

import { useFormatter } from '../hooks/use-formatter';
import { useServices } from '../hooks/use-services';
import type { DateTimePickerProps } from '../services/date-time-picker';
import { ListRow, type ListRowProps } from '../ui/list-row';

type DateTimeInputProps = Omit<DateTimePickerProps, 'formattedValue'>;

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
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

export function DateTimeRow({
  icon,
  title,
  ...props
}: DateTimeInputProps & Pick<ListRowProps, 'icon' | 'title'>): ReactNode {
  return <ListRow icon={icon} title={title} accessory={<DateTimeInput {...props} />} />;
}
