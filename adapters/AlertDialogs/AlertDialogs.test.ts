import {Alert} from 'react-native';
import {AlertDialogs} from './AlertDialogs';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = new AlertDialogs().requestConfirmation({
    title: 'Title',
    message: 'Message',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [title, message, buttons, options] = alertSpy.mock.lastCall;
  return {answer, title, message, buttons, options};
}

test('passes the texts and the button styles to Alert', () => {
  expect(openDialog()).toMatchObject({
    title: 'Title',
    message: 'Message',
    buttons: [
      {text: 'Cancel', style: 'cancel'},
      {text: 'Delete', style: 'destructive'},
    ],
    options: {cancelable: true},
  });
});

test.each([
  [0, false],
  [1, true],
])('resolves a press on button %i to %s', async (buttonIndex, expectedAnswer) => {
  const {answer, buttons} = openDialog();

  buttons[buttonIndex].onPress();

  expect(await answer).toBe(expectedAnswer);
});

test('resolves a dismissal to false', async () => {
  const {answer, options} = openDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});
