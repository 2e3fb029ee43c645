import { Alert } from 'react-native';

import { dialogAdapter } from './dialog-adapter';

function showDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = dialogAdapter.showDialog({
    title: 'Delete?',
    message: 'It has items.',
    actions: [
      { value: 'keep', label: 'Keep' },
      { value: 'delete', label: 'Delete', isDestructive: true },
    ],
    cancelLabel: 'Cancel',
  });
  const [title, message, buttons, options] = alert.mock.lastCall;
  return { result, title, message, buttons, options };
}

test('passes the texts and the button styles to the alert', () => {
  expect(showDialog()).toMatchObject({
    title: 'Delete?',
    message: 'It has items.',
    buttons: [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Keep', style: 'default' },
      { text: 'Delete', style: 'destructive' },
    ],
  });
});

test.each([
  ['Cancel', null],
  ['Delete', 'delete'],
])('resolves a press on %s to %s', async (label, expected) => {
  const { result, buttons } = showDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await result).toBe(expected);
});

test('resolves to null when the alert is dismissed', async () => {
  const { result, options } = showDialog();

  options.onDismiss();

  expect(await result).toBeNull();
});
