import {screen} from '@testing-library/react-native';
import {BackupApiError} from '@/types/dependencies/BackupApiError';
import {renderApp} from '../helpers/renderApp';
import {TestAccount} from '../helpers/TestAccount';
import {advanceTime, fillField, pressButton} from '../helpers/userActions';

async function openSignIn() {
  const account = new TestAccount();
  await renderApp({backupApi: account.backupApi});
  await pressButton('Restore from a backup');
  return account;
}

async function openCodeStep() {
  const account = await openSignIn();
  await account.requestCode();
  return account;
}

test('continues to the restore that asked for sign-in', async () => {
  const account = await openSignIn();

  await account.signIn();

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('rejects a malformed email address', async () => {
  await openSignIn();

  await fillField('Email', 'fan@');
  await pressButton('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address');
});

test.each([
  [new BackupApiError('offline'), 'No connection, try later'],
  [new BackupApiError('mailFailed'), 'We couldn’t send the email. Check the address, or try again later.'],
  [new BackupApiError('rateLimited', 42), 'A code was sent recently. You can get a new one in 42 seconds.'],
  [new BackupApiError('rateLimited', 7000), 'A code was sent recently. You can get a new one in 2 hours.'],
])('explains a failed code request: %s', async (error, expectedMessage) => {
  const account = await openSignIn();
  jest.spyOn(account.backupApi, 'requestCode').mockRejectedValue(error);

  await account.requestCode();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  [1, /That code isn’t right/],
  [6, /Too many wrong codes/],
])('explains %i wrong codes', async (attemptCount, expectedMessage) => {
  const account = await openCodeStep();

  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await account.enterWrongCode();
  }

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('explains an expired code', async () => {
  const account = await openCodeStep();
  jest.setSystemTime(Date.now() + 10 * 60_000);

  await account.enterCode();

  expect(screen.getByRole('alert')).toHaveTextContent(/That code has expired/);
});

test('keeps the code for another attempt after a connection failure', async () => {
  const account = await openCodeStep();
  account.backupApi.switches.offline = true;
  await account.enterCode();

  account.backupApi.switches.offline = false;
  await pressButton('Sign in');
  await advanceTime();

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('counts down in place of offering a new code', async () => {
  await openCodeStep();

  await advanceTime(15_500);

  expect(screen.getByText(/^Resend/)).toHaveTextContent(/^Resend in 4\ds$/);
});

test('sends a new code after the countdown', async () => {
  await openCodeStep();

  await advanceTime(61_000);
  await pressButton('Resend code');

  expect(screen.getByText('We sent a new code')).toBeOnTheScreen();
});

test('returns to the typed address on "Use another email"', async () => {
  await openCodeStep();

  await pressButton('Use another email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('fan@example.com');
});

test('accepts the code that was already sent when a second request is rate-limited', async () => {
  const account = await openCodeStep();
  await pressButton('Use another email');
  await account.requestCode();

  await pressButton('I already have a code');
  await account.enterCode();

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});
