import {defineConfig} from '@playwright/test';
import {findChromium} from '../browser/findChromium';
import {PREVIEW_URL} from '../browser/servePreview';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

const screenProjects = VIEWPORTS.flatMap((viewport) =>
  ['en', 'ja'].flatMap((locale) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${viewport.width}-${locale}-${colorScheme}`,
      use: {viewport, locale, colorScheme},
    })),
  ),
);
const largeTextProject = {name: '320-en-large-text', use: {viewport: VIEWPORTS[1], locale: 'en', fontScale: 2}};

export default defineConfig({
  globalSetup: '../browser/servePreview.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    ...[...screenProjects, largeTextProject].map((project) => ({...project, testMatch: '*.screens.ts'})),
    {name: 'share-images', testMatch: 'shareImages.ts', use: {viewport: VIEWPORTS[0]}},
  ],
});
