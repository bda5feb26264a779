import {test as baseTest, expect} from '@playwright/test';
import {AppPage} from '../browser/AppPage';
import {TestServer} from '../server/helpers/TestServer';
import {API_PORT, PREVIEW_ORIGIN} from './addresses';

export const test = baseTest.extend({
  /** Fails the test on any console error or uncaught exception. */
  app: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provide(new AppPage(page));
    expect(errors).toEqual([]);
  },

  /** The real server on real PostgreSQL and SMTP. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  server: async ({}, provide) => {
    const server = new TestServer();
    await server.startServer({CORS_ORIGIN: PREVIEW_ORIGIN, PORT: String(API_PORT)});
    await provide(server);
    await server.stopServer();
  },
});
