import {test as baseTest} from '@playwright/test';
import {createExtremeSnapshot, createTypicalSnapshot} from '@/dev/sampleData/sampleSnapshots';
import {applyFontScale} from '../browser/applyFontScale';
import {AppPage} from '../browser/AppPage';

const NOW = new Date(2026, 11, 27, 21, 4);
const ANIMATION_WAIT_MS = 500;
const NOTCH_INSETS = {top: 47, bottom: 34};
const HOME_BUTTON_INSETS = {top: 20, bottom: 0};

export const typicalSnapshot = createTypicalSnapshot(NOW);
export const extremeSnapshot = createExtremeSnapshot(NOW);

export const test = baseTest.extend({
  fontScale: [1, {option: true}],

  app: async ({page, locale, viewport}, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport.height > 800 ? NOTCH_INSETS : HOME_BUTTON_INSETS,
    });
    await page.clock.setSystemTime(NOW);
    await provide(new AppPage(page, locale === 'ja' ? 'ja' : 'en'));
  },

  takeScreenshot: async ({page, fontScale}, provide, testInfo) => {
    await provide(async (name) => {
      if (fontScale !== 1) {
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        await page.evaluate(applyFontScale, fontScale);
      }
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
        style: '[aria-label="Dev panel"] {display: none}',
      });
    });
  },
});
