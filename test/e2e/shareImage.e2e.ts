import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {createTypicalSnapshot} from '@/dev/sampleData/sampleSnapshots';
import {test} from './e2eTest';

test.use({deviceScaleFactor: 2.75});

test('creates a PNG of 1080×1350 pixels', async ({app}) => {
  await app.launchApp(createTypicalSnapshot());
  await app.openTab('stats');
  await app.pressButton('Share');

  const download = await app.downloadShareImage();

  const png = await readFile(await download.path());
  const header = {signature: png.toString('ascii', 1, 4), width: png.readUInt32BE(16), height: png.readUInt32BE(20)};
  expect(header).toEqual({signature: 'PNG', width: 1080, height: 1350});
});
