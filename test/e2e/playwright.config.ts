import {defineConfig} from '@playwright/test';
import {findChromium} from '../browser/findChromium';
import {API_PORT, PREVIEW_ORIGIN, PREVIEW_PORT} from './addresses';

export default defineConfig({
  testMatch: '*.e2e.ts',
  outputDir: '../../test-results',
  workers: 1,
  // The first test waits for Metro to build the bundle.
  timeout: 300_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    actionTimeout: 60_000,
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT}`,
    cwd: '../..',
    port: PREVIEW_PORT,
    env: {CI: '1', EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`},
    timeout: 180_000,
  },
});
