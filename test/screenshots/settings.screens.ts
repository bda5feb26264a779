import {test, typicalSnapshot} from './screenshotTest';

test('settings', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp();
  await app.openTab('settings');
  await takeScreenshot('settings');
  await app.pressRow(t('settings.weekStart'));
  await takeScreenshot('settings-week-start');
  await app.selectOption(t('settings.weekdays.mon'));
  await app.pressRow(t('categories.title'));
  await takeScreenshot('categories-empty');
});

test('reminders', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp();
  await app.toggleDevSwitch('Deny exact alarms');
  await app.openTab('settings');
  await app.toggleSwitch(t('reminders.monthEnd.label'));
  await takeScreenshot('settings-exact-alarm');
  await app.pressRow('21:00');
  await takeScreenshot('settings-reminder-time');
  await app.pressButton(t('reminders.setTime'));
  await app.toggleDevSwitch('Deny notifications');
  await app.toggleSwitch(t('reminders.monthStart.label'));
  await takeScreenshot('settings-notifications-denied');
});

test('categories', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(typicalSnapshot);
  await app.openTab('settings');
  await app.pressRow(t('categories.title'));
  await takeScreenshot('categories');
  await app.pressButton(t('categories.deleteNamed', {name: 'Live'}));
  await takeScreenshot('categories-delete-dialog');
  await app.pressDialogButton(t('common.cancel'));
  await app.pressRow('Event');
  await app.fillField(t('categories.name'), 'ｌｉｖｅ');
  await app.pressButton(t('common.save'));
  await takeScreenshot('categories-duplicate-name');
});
