import {screen} from '@testing-library/react-native';
import {BackupApiError} from '@/types/dependencies/BackupApiError';
import {buildCategory, buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {TestAccount} from '../helpers/TestAccount';
import {advanceTime, getRowLabels, logPhotos, openTab, pressButton} from '../helpers/userActions';

const rows = {
  performers: [buildPerformer(), buildPerformer({id: 'rin', name: 'Rin'})],
  categories: [buildCategory()],
  records: [1, 2, 3, 4, 5].map((day) =>
    buildRecord({id: `record-${day}`, date: `2026-12-0${day}`, count: day, categoryId: 'live'}),
  ),
  tombstones: [],
};

async function signInAndBackUp() {
  const account = new TestAccount();
  const app = await renderApp({rows, backupApi: account.backupApi});
  await openTab('Settings');
  await pressButton('Back up now');
  await account.signIn();
  return {...app, account};
}

test('restores all records, performers and categories after a reinstall', async () => {
  const {account} = await signInAndBackUp();
  await screen.unmount();
  const reinstalledApp = await renderApp({backupApi: account.backupApi, now: new Date(2026, 11, 28)});

  await pressButton('Restore from a backup');
  await account.signIn();
  await pressButton('Merge');
  await pressButton('Done');
  await openTab('Log');

  expect(getRowLabels()).toContain('Mika · 5 photos · Live');
  expect(reinstalledApp.readRows()).toEqual(rows);
});

test.each([
  ['offline', 'No connection, try later'],
  ['serverError', 'The backup service is having trouble. Try again later.'],
])('shows a failed backup and leaves the data unchanged: %s', async (switchName, expectedMessage) => {
  const app = await signInAndBackUp();
  app.backupApi.switches[switchName] = true;

  await pressButton('Back up now');

  expect(screen.getByText('Backup failed')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(app.readRows()).toEqual(rows);
});

test('signs out and asks for sign-in after a 401', async () => {
  const app = await signInAndBackUp();
  app.backupApi.switches.unauthorized = true;

  await pressButton('Back up now');

  expect(screen.getByText('Not signed in')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('You were signed out. Please sign in again.');
});

test('shows up to date after a backup', async () => {
  await signInAndBackUp();

  expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
});

test('shows a record saved during an upload as not backed up', async () => {
  const app = await signInAndBackUp();
  app.backupApi.switches.slow = true;
  await pressButton('Back up now');

  await openTab('Log');
  await pressButton('Save');
  await advanceTime(5000);
  await openTab('Settings');

  expect(screen.getByText('Changes not backed up')).toBeOnTheScreen();
});

test('signs out while offline and keeps the data', async () => {
  const app = await signInAndBackUp();
  app.backupApi.switches.offline = true;

  await pressButton('Sign out');
  await app.dialogs.pressButton('Sign out');

  expect(screen.getByText('Not signed in')).toBeOnTheScreen();
  expect(app.readRows()).toEqual(rows);
});

test('keeps the data when the account is deleted', async () => {
  const app = await signInAndBackUp();

  await pressButton('Delete account');
  await app.dialogs.pressButton('Delete');

  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
  expect(app.readRows()).toEqual(rows);
});

test('returns to the first-launch screen after Delete all data', async () => {
  const app = await signInAndBackUp();

  await pressButton('Delete all data');
  await app.dialogs.pressButton('Delete');

  expect(screen.getByText('Every photo counts')).toBeOnTheScreen();
});

test('counts a new record in Stats in a build without an API URL', async () => {
  await renderApp({rows, backupApi: null});

  await logPhotos('2');
  await openTab('Stats');

  expect(screen.getByLabelText('17 photos')).toBeOnTheScreen();
});

test('disables Restore and the account actions while a backup runs', async () => {
  const app = await signInAndBackUp();
  app.backupApi.switches.slow = true;

  await pressButton('Back up now');

  const disabledLabels = screen.getAllByRole('button', {disabled: true}).map(({props}) => props.accessibilityLabel);
  expect(disabledLabels).toEqual(['Back up now', 'Restore', 'Sign out', 'Delete account', 'Delete all data']);
});

test('says that backup is unavailable in a build without an API URL', async () => {
  await renderApp({backupApi: null});

  await pressButton('Restore from a backup');

  expect(screen.getByText('Backup is unavailable')).toBeOnTheScreen();
});

test('explains a backup that timed out', async () => {
  const app = await signInAndBackUp();
  jest.spyOn(app.backupApi, 'uploadBackup').mockRejectedValue(new BackupApiError('timeout'));

  await pressButton('Back up now');

  expect(screen.getByRole('alert')).toHaveTextContent('The connection was too slow. Try again with a better signal.');
});

test('shows a backup that was running before a restart as failed', async () => {
  const app = await signInAndBackUp();
  jest.spyOn(app.backupApi, 'uploadBackup').mockReturnValue(new Promise(() => {}));
  await pressButton('Back up now');

  await app.restartApp();
  await openTab('Settings');

  expect(screen.getByRole('alert')).toHaveTextContent('The app closed before it finished. Please try again.');
});
