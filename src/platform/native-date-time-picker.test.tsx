import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the library receives. */
function openPicker(props) {
  render(<NativeDateTimePicker label="Due" formattedValue="Soon" {...props} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Due, Soon' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
  ['date', '2027-03-14', '2027-03-14T12:00:00Z'],
  ['time', '02:30', '2000-01-01T02:30:00Z'],
])('passes a %s to the picker in UTC', (mode, value, expectedInstant) => {
  expect(openPicker({ mode, value })).toMatchObject({
    mode,
    timeZoneName: 'UTC',
    value: new Date(expectedInstant),
  });
});

test.each([
  ['date', '2027-03-14', '2027-12-31'],
  ['time', '02:30', '23:45'],
])('reports the picked %s', (mode, value, expectedValue) => {
  const onChange = jest.fn();

  openPicker({ mode, value, onChange }).onValueChange({}, new Date('2027-12-31T23:45:00Z'));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
