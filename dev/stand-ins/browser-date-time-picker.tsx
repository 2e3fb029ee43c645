import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/date-time-picker';
import { Button } from '../../src/ui/button';

/** Draws the Android control, with the browser's own picker as a transparent layer over it. */
export function BrowserDateTimePicker({
  mode,
  value,
  formattedValue,
  label,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <View>
      <div inert style={{ display: 'flex' }}>
        <Button size="small" variant="muted" label={formattedValue} />
      </div>
      <input
        className="picker-input"
        type={mode}
        aria-label={label}
        value={value}
        max="9999-12-31"
        onChange={({ target }) => target.value !== '' && onChange(target.value)}
      />
    </View>
  );
}
