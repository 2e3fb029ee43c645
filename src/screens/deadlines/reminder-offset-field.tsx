import type { ReactNode } from 'react';

import { ReminderBanner } from '../../components/reminder-banner';
import { formatReminderOffset, REMINDER_OFFSETS_IN_MINUTES } from '../../core/deadlines/deadline-values';
import { usePermissionRequest } from '../../hooks/use-reminder-permission';
import { ChipGroup } from '../../ui/chip-group';
import { Field } from '../../ui/field';

interface ReminderOffsetFieldProps {
  minutes: number | null;
  onChange: (minutes: number | null) => void;
}

export function ReminderOffsetField({ minutes, onChange }: ReminderOffsetFieldProps): ReactNode {
  const requestPermission = usePermissionRequest();
  // An imported deadline can have any offset.
  const options = [...new Set([null, ...REMINDER_OFFSETS_IN_MINUTES, minutes])].map((value) => ({
    value,
    label: value === null ? 'No reminder' : formatReminderOffset(value),
  }));

  function selectOffset(selectedMinutes: number | null): void {
    onChange(selectedMinutes);
    if (selectedMinutes !== null) requestPermission();
  }

  return (
    <Field label="Reminder">
      <ChipGroup label="Reminder" options={options} value={minutes} onChange={selectOffset} />
      <ReminderBanner hasReminder={minutes !== null} />
    </Field>
  );
}
