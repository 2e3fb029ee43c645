import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, use } from 'react';
import { Keyboard, Platform } from 'react-native';

import { toLocalDateTime, toUtcInstant } from '../lib/time-zone';
import type { DateTimePickerProps } from '../services/date-time-picker';
import { Button } from '../ui/button';
import { ColorSchemeContext, useColors } from '../ui/theme';

export function NativeDateTimePicker({
  mode,
  value,
  formattedValue,
  label,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const scheme = use(ColorSchemeContext);
  // The picker edits a wall-clock value in UTC, so neither the device's zone nor its transitions shift it.
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(toUtcInstant({ date: '2000-01-01', time: '12:00', [mode]: value })),
    onValueChange: (_event: unknown, date: Date) => onChange(toLocalDateTime(date.getTime(), 'UTC')[mode]),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        size="small"
        variant="muted"
        label={formattedValue}
        aria-label={`${label}, ${formattedValue}`}
        onPress={() => {
          Keyboard.dismiss();
          DateTimePickerAndroid.open(pickerProps);
        }}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={scheme}
    />
  );
}
