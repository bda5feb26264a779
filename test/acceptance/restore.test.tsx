import {screen} from '@testing-library/react-native';
import {buildPerformer, buildRecord, buildSnapshot} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {TestAccount} from '../helpers/TestAccount';
import {advanceTime, getRowLabels, openTab, pressButton, selectOption} from '../helpers/userActions';

/** The backup and the phone each hold one record that the other lacks. */
async function startAction(buttonLabel: string, localPerformer = buildPerformer()) {
  const account = new TestAccount();
  account.backupApi.seedBackup(
    account.email,
    buildSnapshot({performers: [buildPerformer()], records: [buildRecord({id: 'remote', count: 5})]}),
  );
  const rows = {
    performers: [localPerformer],
    records: [buildRecord({id: 'local', count: 2, performerId: localPerformer.id})],
  };
  const app = await renderApp({rows, backupApi: account.backupApi});
  await openTab('Settings');
  await pressButton(buttonLabel);
  await account.signIn();
  return app;
}

test('previews the effect of each mode, with Merge selected', async () => {
  await startAction('Restore');

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'Merge with this phone: Adds 1 record. Your 1 newer record stays.',
  );
  expect(screen.getByRole('radio', {checked: false})).toHaveAccessibleName(
    'Replace what is on this phone: Adds 1 record. Removes 1 record.',
  );
});

test('lists which version of each differing record is kept', async () => {
  await startAction('Restore');

  await pressButton('See the 2 records that differ');

  expect(screen.getByText('This phone · Kept')).toBeOnTheScreen();
  expect(screen.getByText('Backup · Kept')).toBeOnTheScreen();
});

test('summarizes the result of a merge', async () => {
  await startAction('Restore');

  await pressButton('Merge');

  expect(screen.getByText('Added 1 record')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 'local'],
  ['Replace', 'remote'],
])('asks again before Replace discards a local change: %s', async (answer, expectedRecordId) => {
  const app = await startAction('Restore');
  await selectOption(/^Replace/);

  await pressButton('Replace');
  await app.dialogs.pressButton(answer);

  expect(app.readRows().records).toMatchObject([{id: expectedRecordId}]);
});

test('merges and then uploads after a revision conflict', async () => {
  const app = await startAction('Back up now');

  await pressButton('Merge, then back up');

  const {snapshot} = await app.backupApi.downloadBackup(await app.tokenStore.getToken());
  expect(snapshot.records.map((record) => record.id).sort()).toEqual(['local', 'remote']);
});

test.each([
  ['Combine', ['Mika · 7 photos']],
  ['Keep both', ['Mika · 5 photos', 'Mika · 2 photos']],
])('offers to combine a re-created performer after a merge: %s', async (answer, expectedLabels) => {
  const app = await startAction('Restore', buildPerformer({id: 'recreated-mika'}));
  await pressButton('Merge');

  await app.dialogs.pressButton(answer);
  await pressButton('Done');
  await openTab('Performers');

  expect(getRowLabels()).toEqual(expectedLabels);
});

test('counts a record saved after the download among the changes that Replace discards', async () => {
  const app = await startAction('Restore');
  await pressButton('Cancel');
  app.backupApi.switches.slow = true;
  await pressButton('Restore');
  await openTab('Log');
  await advanceTime(5000);
  await pressButton('Save');

  await openTab('Settings');
  await selectOption(/^Replace/);
  await pressButton('Replace');

  expect(app.dialogs.openRequest.message).toMatch(/^2 changes on this phone/);
});
