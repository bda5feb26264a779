import {EMAIL, OTHER_EMAIL} from './helpers/requests';
import {setUpTestServer} from './helpers/setUpTestServer';

const DAY_SECONDS = 24 * 60 * 60;

const server = setUpTestServer();

test('rejects a token after 90 days without use', async () => {
  const {token} = await server.signIn(EMAIL);
  await server.advanceTime(90 * DAY_SECONDS);

  await expect(server.api.downloadBackup(token)).rejects.toMatchObject({reason: 'unauthorized'});
});

test('restarts the 90 days at each use of a token', async () => {
  const {token} = await server.signIn(EMAIL);
  await server.advanceTime(89 * DAY_SECONDS);
  await server.api.downloadBackup(token);
  await server.advanceTime(89 * DAY_SECONDS);

  await expect(server.api.downloadBackup(token)).resolves.toBeNull();
});

test.each([
  [0, {hasCodes: true, hasRateLimits: true, hasSessions: true}],
  [1, {hasCodes: false, hasRateLimits: false, hasSessions: true}],
  [90, {hasCodes: false, hasRateLimits: false, hasSessions: false}],
])('deletes only the expired rows at a startup after %i days', async (dayCount, expected) => {
  await server.signIn(EMAIL);
  await server.requestCode(OTHER_EMAIL);
  await server.advanceTime(dayCount * DAY_SECONDS);

  await server.spawnInstance().waitForBaseUrl();

  const rows = await server.database.runQuery(`
    SELECT EXISTS (TABLE sign_in_codes) AS "hasCodes",
           EXISTS (TABLE rate_limits) AS "hasRateLimits",
           EXISTS (TABLE sessions) AS "hasSessions"
  `);
  expect(rows).toEqual([expected]);
});
