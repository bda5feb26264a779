import {buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {extremeSnapshot, test, typicalSnapshot} from './screenshotTest';

async function scrollToRanking(app) {
  await app.getButton(/%$/).evaluate((row) => row.scrollIntoView({block: 'center'}));
}

test('stats', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(typicalSnapshot);
  await app.openTab('stats');
  await takeScreenshot('stats-month');
  await app.selectOption(t('stats.period.year'));
  await takeScreenshot('stats-year');
  await app.selectOption(t('stats.period.allTime'));
  await app.selectOption('Live');
  await takeScreenshot('stats-all-time');
  await app.pressRow('Mika');
  await takeScreenshot('stats-performer-filtered');
});

test('stats without records', async ({app, takeScreenshot}) => {
  await app.launchApp();
  await app.openTab('stats');
  await takeScreenshot('stats-empty');
});

test('stats with one record', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(buildSnapshot({performers: [buildPerformer()], records: [buildRecord({date: '2026-12-01'})]}));
  await app.openTab('stats');
  await takeScreenshot('stats-one-record');
  await app.selectOption(t('stats.period.allTime'));
  await takeScreenshot('stats-one-record-all-time');
  await app.pressRow('Mika');
  await takeScreenshot('stats-one-record-performer');
});

test('stats with extreme data', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(extremeSnapshot);
  await app.openTab('stats');
  await takeScreenshot('stats-extreme-month');
  await app.selectOption(t('stats.period.allTime'));
  await takeScreenshot('stats-extreme-all-time');
  await scrollToRanking(app);
  await takeScreenshot('stats-extreme-ranking');
});

test('stats after a month-start reminder', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(typicalSnapshot);
  await app.runDevAction('Fire the month-start reminder');
  await app.pressRow(t('reminders.monthStart.notificationBody'));
  await takeScreenshot('stats-share-suggestion');
});
