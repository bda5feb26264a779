import {test, typicalSnapshot} from './screenshotTest';

async function openBuilder(app, snapshot?) {
  await app.launchApp(snapshot);
  await app.openTab('stats');
  await app.pressButton(app.t('stats.share'));
}

test('builder', async ({app, app: {t}, takeScreenshot}) => {
  await openBuilder(app, typicalSnapshot);
  await takeScreenshot('share-summary');
  await app.selectOption(t('share.ranking'));
  await takeScreenshot('share-ranking');
  await app.pressRow(t('share.options'));
  await app.selectOption(t('share.themes.night'));
  await takeScreenshot('share-options');
  await app.fillField(t('share.titleLabel'), 'A title of more than thirty characters');
  await takeScreenshot('share-title-too-long');
});

test('builder results', async ({app, app: {t}, page, takeScreenshot}) => {
  await openBuilder(app, typicalSnapshot);
  await app.pressButton(t('share.saveToPhotos'));
  await page.getByText(t('share.saved')).waitFor();
  await takeScreenshot('share-saved');
});

test('builder failures', async ({app, app: {t}, page, takeScreenshot}) => {
  await openBuilder(app, typicalSnapshot);
  await app.toggleDevSwitch('Deny saving photos');
  await app.pressButton(t('share.saveToPhotos'));
  await page.getByText(t('share.permissionDenied')).waitFor();
  await takeScreenshot('share-permission-denied');
  await app.toggleDevSwitch('Fail image capture');
  await app.pressButton(t('share.create'));
  await takeScreenshot('share-capture-failed');
});

test('builder for an empty period', async ({app, takeScreenshot}) => {
  await openBuilder(app);
  await takeScreenshot('share-empty');
});
