import {buildPerformer, buildSnapshot} from '@/test/helpers/fixtures';
import {storeDatabaseFile} from '../browser/storeDatabaseFile';
import {extremeSnapshot, test, typicalSnapshot} from './screenshotTest';

test('first launch', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp();
  await takeScreenshot('log-first-launch');
  await app.addFirstPerformer('Mika');
  await takeScreenshot('log-empty-month');
  await app.logPhotos(1000);
  await takeScreenshot('log-invalid-count');
});

test('log', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(typicalSnapshot);
  await app.pressRow(t('categories.none'));
  await takeScreenshot('log-category-sheet');
  await app.selectOption('Live');
  await app.pressButton(t('records.increase'));
  await takeScreenshot('log');
  await app.pressButton(t('common.save'));
  await takeScreenshot('log-saved');
  await app.pressButton(t('records.choosePerformer'));
  await takeScreenshot('log-performer-sheet');
  await app.fillField(t('records.searchOrAdd'), 'Mio');
  await takeScreenshot('log-performer-search');
  await app.pressButton(t('common.cancel'));
  await app.pressRow(t('records.today'));
  await takeScreenshot('log-calendar');
  await app.pressButton(/December 24|12月24日（木）( · |$)/);
  await takeScreenshot('log-backdated');
});

test('record edit', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(typicalSnapshot);
  await app.pressRow('Mika · ');
  await takeScreenshot('record-edit');
  await app.pressButton(t('records.delete'));
  await takeScreenshot('record-delete-dialog');
  await app.pressDialogButton(t('common.cancel'));
  await app.pressButton(t('records.increase'));
  await app.pressButton(t('common.back'));
  await takeScreenshot('record-discard-dialog');
});

test('log with extreme data', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(extremeSnapshot);
  await app.fillField(t('records.count'), '999');
  await takeScreenshot('log-extreme');
  await app.getButton(/A memo/).evaluate((row) => row.scrollIntoView({block: 'center'}));
  await takeScreenshot('log-extreme-list');
});

test('log with every performer archived', async ({app, takeScreenshot}) => {
  await app.launchApp(buildSnapshot({performers: [buildPerformer({archived: true})]}));
  await takeScreenshot('log-all-archived');
});

test('failed write', async ({app, takeScreenshot}) => {
  await app.launchApp(
    typicalSnapshot,
    "CREATE TRIGGER reject_insert BEFORE INSERT ON records BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await app.logPhotos(3);
  await takeScreenshot('log-write-failed');
});

test('failed launch', async ({app, app: {t}, page, takeScreenshot}) => {
  await storeDatabaseFile(page, Buffer.from('not a database file'.repeat(100)));
  await page.goto('/');
  await app.getButton(t('common.retry')).waitFor();
  await takeScreenshot('launch-failed');
});
