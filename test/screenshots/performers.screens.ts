import {buildPerformer, buildSnapshot} from '@/test/helpers/fixtures';
import {extremeSnapshot, test, typicalSnapshot} from './screenshotTest';

test('no performers', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp();
  await app.openTab('performers');
  await takeScreenshot('performers-empty');
  await app.pressButton(t('performers.addFirst'));
  await app.pressButton(t('common.save'));
  await takeScreenshot('performer-create-invalid');
});

test('performers', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(typicalSnapshot);
  await app.openTab('performers');
  await takeScreenshot('performers');
  await app.fillField(t('performers.search'), 'nobody');
  await takeScreenshot('performers-no-match');
  await app.fillField(t('performers.search'), 'lumiere');
  await takeScreenshot('performers-search');
  await app.pressRow('Mika');
  await takeScreenshot('performer-detail');
  await app.pressButton(t('performers.edit'));
  await takeScreenshot('performer-edit');
  await app.pressButton(t('performers.delete'));
  await takeScreenshot('performer-archive-dialog');
});

test('duplicate performers', async ({app, app: {t}, takeScreenshot}) => {
  await app.launchApp(
    buildSnapshot({performers: [buildPerformer(), buildPerformer({id: 'mika-2', group: 'Lumière'})]}),
  );
  await app.openTab('performers');
  await app.pressRow('Mika');
  await takeScreenshot('performer-detail-empty');
  await app.pressButton(t('performers.edit'));
  await takeScreenshot('performer-edit-duplicate');
  await app.pressButton(t('performers.combine.action'));
  await takeScreenshot('performer-combine-dialog');
});

test('performers with extreme data', async ({app, takeScreenshot}) => {
  await app.launchApp(extremeSnapshot);
  await app.openTab('performers');
  await takeScreenshot('performers-extreme');
  await app.pressRow('Wilhelmina');
  await takeScreenshot('performer-detail-extreme');
});
