import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { DateTimeInput } from '../../components/date-time-input';
import type { LocalTime } from '../../lib/time-zone';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { SwitchRow } from '../../ui/switch-row';

const DEFAULT_REMINDER_TIME = '07:00';

interface ReminderTimeFieldProps {
  time: LocalTime | null;
  onChange: (time: LocalTime | null) => void;
}

export function ReminderTimeField({ time, onChange }: ReminderTimeFieldProps): ReactNode {
  return (
    <Field label="Reminder">
      <CardList>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          isOn={time !== null}
          onChange={(isOn) => onChange(isOn ? DEFAULT_REMINDER_TIME : null)}
          accessory={
            time !== null && (
              <DateTimeInput mode="time" label="Reminder time" value={time} onChange={onChange} />
            )
          }
        />
      </CardList>
    </Field>
  );
}
