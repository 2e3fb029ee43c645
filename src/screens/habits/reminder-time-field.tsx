import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { DateTimeInput } from '../../components/date-time-input';
import { ExactAlarmRow } from '../../components/exact-alarm-row';
import { ReminderBanner } from '../../components/reminder-banner';
import { usePermissionRequest } from '../../hooks/use-reminder-permission';
import { useServices } from '../../hooks/use-services';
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
  const { openExactAlarmSettings } = useServices().notifications;
  const requestPermission = usePermissionRequest();

  function toggleReminder(isOn: boolean): void {
    onChange(isOn ? DEFAULT_REMINDER_TIME : null);
    if (isOn) requestPermission();
  }

  return (
    <Field label="Reminder">
      <CardList>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          isOn={time !== null}
          onChange={toggleReminder}
          accessory={
            time !== null && (
              <DateTimeInput mode="time" label="Reminder time" value={time} onChange={onChange} />
            )
          }
        />
        {time !== null && openExactAlarmSettings && <ExactAlarmRow openSettings={openExactAlarmSettings} />}
      </CardList>
      <ReminderBanner hasReminder={time !== null} />
    </Field>
  );
}
