import {expect} from '@playwright/test';
import {buildPerformer, buildRecord, buildSnapshot} from '../helpers/fixtures';
import {test} from './e2eTest';

test('reorders performers by dragging a handle', async ({app, page}) => {
  const performers = ['Mika', 'Rin', 'Noa'].map((name, index) => buildPerformer({id: name, name, sortOrder: index}));
  await app.launchApp(buildSnapshot({performers}));
  await app.openTab('performers');
  const {x, y, height} = await page.getByTestId('drag-handle').first().boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + 20, y + 20 + 2 * height, {steps: 30});
  await page.mouse.up();

  await expect(page.getByRole('button', {name: '0 photos'})).toContainText(['Rin', 'Noa', 'Mika']);
});

test("loads the earliest of a performer's 251 records on scrolling to the end", async ({app, page}) => {
  const laterRecords = Array.from({length: 250}, (_, index) => buildRecord({id: `record-${index}`}));
  const earliestRecord = buildRecord({id: 'earliest', date: '2025-01-01', memo: 'First show'});
  await app.launchApp(buildSnapshot({performers: [buildPerformer()], records: [...laterRecords, earliestRecord]}));
  await app.openTab('performers');
  await app.pressRow('Mika');
  await page.getByRole('heading', {name: 'January 2026'}).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getButton(/First show/)).toBeInViewport({timeout: 500});
  }).toPass({timeout: 60_000});
});
