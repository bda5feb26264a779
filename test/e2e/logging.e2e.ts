import {expect} from '@playwright/test';
import {createExtremeSnapshot} from '@/dev/sampleData/sampleSnapshots';
import {getToday} from '@/utils/date/localDate';
import {applyFontScale} from '../browser/applyFontScale';
import {buildPerformer, buildRecord, buildSnapshot} from '../helpers/fixtures';
import {test} from './e2eTest';

test('keeps the first record in the list and in Stats after a reload', async ({app, page}) => {
  await app.launchApp();
  await app.addFirstPerformer('Mika');
  await app.logPhotos(3);

  await app.reloadApp();

  await expect(app.getButton('Mika · 3 photos')).toBeVisible();
  await app.openTab('stats');
  await expect(page.getByLabel('3 photos', {exact: true})).toBeVisible();
});

test('keeps a date logged at 00:30 in Tokyo when the app opens in Los Angeles', async ({app, page}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', {timezoneId: 'Asia/Tokyo'});
  await page.clock.setSystemTime('2027-01-01T00:30:00+09:00');
  await app.launchApp(buildSnapshot({performers: [buildPerformer()]}));
  await app.logPhotos(2);

  await session.send('Emulation.setTimezoneOverride', {timezoneId: 'America/Los_Angeles'});
  await page.clock.setSystemTime('2027-01-02T12:00:00-08:00');
  await app.reloadApp();

  await expect(page.getByRole('heading', {name: 'Fri, Jan 1'})).toBeVisible();
  await app.openTab('stats');
  await expect(page.getByLabel('Photos by day. Jan 1: 2')).toBeVisible();
});

test('shows Save without scrolling at 375×667 with 40-character names', async ({app, page}) => {
  await page.setViewportSize({width: 375, height: 667});

  await app.launchApp(createExtremeSnapshot());

  await expect(app.getButton('Save')).toBeInViewport({ratio: 1});
});

test('steps and saves a count of 999 at 320 points with 200% text', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.launchApp(buildSnapshot({performers: [buildPerformer()]}));
  await page.evaluate(applyFontScale, 2);

  await app.fillField('Number of photos', '998');
  await app.pressButton('One more photo');
  await app.pressButton('Save');

  await expect(app.getButton('One more photo')).toBeInViewport({ratio: 1});
  await expect(page.getByText('Saved 999 with Mika')).toBeVisible();
});

test("does not pass the second tap of a double tap in Record Edit to Log's Save", async ({app, page}) => {
  await app.launchApp(buildSnapshot({performers: [buildPerformer()], records: [buildRecord({date: getToday()})]}));
  const logSaveBox = await app.getButton('Save').boundingBox();
  await app.pressButton('Mika · 1 photo');

  await app.fillField('Number of photos', '2');
  await app.waitForTouchInput();
  // The paused clock keeps both taps within one double tap, however slow the machine is.
  await page.clock.pauseAt(Date.now() + 5000);

  await app.pressButton('Save');
  await page.getByRole('tablist').waitFor();
  await page.touchscreen.tap(logSaveBox.x + 20, logSaveBox.y + 20);
  await page.clock.resume();

  await app.reloadApp();
  await expect(page.getByText('2 photos · 1 event day')).toBeVisible();
});
