import {test, typicalSnapshot} from './screenshotTest';

async function readCodeBanner(app) {
  const banner = app.getButton(/Your sign-in code/);
  const code = (await banner.innerText()).slice(-6);
  await banner.tap();
  return code;
}

async function signIn(app, email) {
  await app.requestCode(email);
  await app.fillField(app.t('signIn.code.label'), await readCodeBanner(app));
}

test('sign-in and first restore', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp();
  await app.pressButton(t('records.welcome.restore'));
  await takeScreenshot('sign-in-email');
  await app.requestCode('fan@');
  await takeScreenshot('sign-in-invalid-email');
  await app.requestCode('fan@example.com');
  const code = await readCodeBanner(app);
  await app.fillField(t('signIn.code.label'), '481');
  await takeScreenshot('sign-in-code');
  await app.fillField(t('signIn.code.label'), code === '000000' ? '111111' : '000000');
  await takeScreenshot('sign-in-wrong-code');
  await app.fillField(t('signIn.code.label'), code);
  await app.pressButton(t('backup.restore.merge.action'));
  await takeScreenshot('restore-result');
});

test('backup card', async ({app, app: {t}, page, takeScreenshot}) => {
  await app.launchApp(typicalSnapshot);
  await app.openTab('settings');
  await app.pressButton(t('backup.restore.action'));
  await signIn(app, 'new-fan@example.com');
  await app.getButton(t('common.close')).waitFor();
  await takeScreenshot('restore-no-backup');
  await app.pressButton(t('common.close'));
  await takeScreenshot('backup-never');
  await app.toggleDevSwitch('API: slow');
  await app.pressButton(t('backup.backUpNow'));
  await takeScreenshot('backup-running');
  await page.getByText(t('backup.status.upToDate')).waitFor();
  await takeScreenshot('backup-up-to-date');
  await app.toggleDevSwitch('API: slow');
  await app.pressRow(t('settings.weekStart'));
  await app.selectOption(t('settings.weekdays.mon'));
  await app.getButton(t('backup.backUpNow')).scrollIntoViewIfNeeded();
  await takeScreenshot('backup-changes');
  await app.toggleDevSwitch('API: offline');
  await app.pressButton(t('backup.backUpNow'));
  await takeScreenshot('backup-failed');
  await app.pressButton(t('settings.deleteAccount.label'));
  await takeScreenshot('backup-delete-account-dialog');
  await app.pressDialogButton(t('common.cancel'));
  await app.toggleDevSwitch('API: offline');
  await app.toggleDevSwitch('API: 401');
  await app.pressButton(t('backup.backUpNow'));
  await takeScreenshot('backup-session-expired');
  await app.pressButton(t('settings.deleteAllData.label'));
  await takeScreenshot('backup-delete-all-dialog');
});

test('restore with differences', async ({app, app: {t}, takeScreenshot}) => {
  const [localOnly, edited] = typicalSnapshot.records.slice(-2);
  const records = [
    ...typicalSnapshot.records.slice(0, -6),
    {...localOnly, id: 'local-only'},
    {...edited, count: 12, updatedAt: '2027-01-01T00:00:00.000Z'},
  ];
  await app.launchApp({...typicalSnapshot, records});
  await app.openTab('settings');
  await app.pressButton(t('backup.backUpNow'));
  await signIn(app, 'fan@example.com');
  await app.getButton(t('backup.conflict.action')).waitFor();
  await takeScreenshot('restore-conflict');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('backup.restore.action'));
  await takeScreenshot('restore-preview');
  await app.pressButton(t('backup.differences.open', {count: 7}));
  await takeScreenshot('restore-differences');
  await app.pressButton(t('common.done'));
  await app.page.getByRole('radio', {name: t('backup.restore.replace.title')}).tap();
  await app.pressButton(t('backup.restore.replace.action'));
  await takeScreenshot('restore-replace-dialog');
});
