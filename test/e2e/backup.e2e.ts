import {expect} from '@playwright/test';
import {getToday} from '@/utils/date/localDate';
import {buildCategory, buildPerformer, buildRecord, buildSnapshot} from '../helpers/fixtures';
import {test} from './e2eTest';

const EMAIL = 'fan@example.com';

async function signIn(app, server) {
  await app.requestCode(EMAIL);
  await app.page.getByText('Check your email').waitFor();
  await app.fillField('Six-digit code', server.inbox.getLatestCode(EMAIL));
}

test('restores five records from the real server after a reinstall', async ({app, page, server}) => {
  const records = [1, 2, 3, 4, 5].map((count) =>
    buildRecord({id: `record-${count}`, date: getToday(), count, categoryId: 'live'}),
  );
  await app.launchApp(buildSnapshot({performers: [buildPerformer()], categories: [buildCategory()], records}));
  await app.openTab('settings');
  await app.pressButton('Back up now');
  await signIn(app, server);
  await page.getByText('Everything is backed up').waitFor();
  await app.runDevAction('Reset to a fresh install');
  await server.advanceTime(60);

  await app.pressButton('Restore from a backup');
  await signIn(app, server);
  await app.pressButton('Merge');

  await expect(page.getByText('Added 5 records, 1 performer, 1 category')).toBeVisible();
  await app.pressButton('Done');
  await app.openTab('records');
  await expect(page.getByRole('button', {name: /^Mika · \d photos? · Live$/})).toHaveCount(5);
});
