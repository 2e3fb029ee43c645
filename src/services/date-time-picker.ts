/** A compact control that shows a date or a time and opens the system picker. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `LocalDate` in mode `date`, a `LocalTime` in mode `time`. */
  value: string;
  /** `value` in the user's locale. */
  formattedValue: string;
  /** The accessibility label. */
  label: string;
  onChange: (value: string) => void;
}
