import type {Snapshot} from '@/contract/snapshot';
import {PERFORMER_PROFILES} from '@/dev/sampleData/sampleNames';
import {buildCategory, buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';
import {extremeSnapshot, test, typicalSnapshot} from './screenshotTest';

/** One performer for each count, with records on the given days of `month` in turn. */
function buildMonth(
  counts: number[],
  {month = '2026-12', days = ['05', '12', '19', '24', '27'], performer = {}} = {},
): Snapshot {
  return buildSnapshot({
    categories: [buildCategory()],
    performers: counts.map((_, index) =>
      buildPerformer({...PERFORMER_PROFILES[index], id: `performer-${index}`, ...performer}),
    ),
    records: counts.map((count, index) =>
      buildRecord({
        id: `record-${index}`,
        performerId: `performer-${index}`,
        date: `${month}-${days[index % days.length]}`,
        count,
        categoryId: 'live',
      }),
    ),
  });
}

const TEN_COUNTS = [18, 11, 9, 8, 7, 5, 4, 3, 2, 1];
const FULL_WIDTH = {name: '銀河系最強の少女楽団のリーダーさん', group: '雨上がりロケット研究生第二期生たち'};
const ONE_DAY = {days: ['27']};

const CASES = [
  {name: '1-performer', snapshot: buildMonth([6])},
  {name: '2-performers', snapshot: buildMonth([6, 3]), theme: 'mint'},
  {name: '3-performers', snapshot: buildMonth([18, 11, 7]), theme: 'sky'},
  {name: '5-performers', snapshot: buildMonth([18, 11, 7, 4, 4]), theme: 'lemon'},
  {name: '10-performers-white-and-black', snapshot: buildMonth(TEN_COUNTS), topN: 10, theme: 'lavender'},
  {name: 'more-than-top-n', snapshot: typicalSnapshot},
  {name: 'counts-hidden', snapshot: typicalSnapshot, theme: 'night', hideCounts: true},
  {name: 'tie-for-first', snapshot: buildMonth([5, 5, 2]), theme: 'night'},
  {name: 'tie-for-second', snapshot: buildMonth([5, 2, 2, 2, 2]), theme: 'sky'},
  {
    name: 'white-performers',
    snapshot: buildMonth([3, 2], {performer: {color: '#FFFFFF'}}),
    theme: 'lemon',
    hideCounts: true,
  },
  {name: 'black-performers', snapshot: buildMonth([4, 3, 2, 1], {performer: {color: '#26232A'}}), theme: 'night'},
  {
    name: 'full-width-names',
    snapshot: buildMonth(TEN_COUNTS, {performer: FULL_WIDTH}),
    topN: 10,
    locale: 'ja',
    title: '今月も推しが最高です'.repeat(3),
  },
  {
    name: 'long-title-and-filter',
    snapshot: typicalSnapshot,
    title: 'WHAT A WONDERFUL MONTH, MIKA!!',
    category: 'Live',
    theme: 'mint',
  },
  {
    name: 'six-week-month',
    snapshot: buildMonth(TEN_COUNTS, {month: '2026-08'}),
    monthsBack: 4,
    topN: 10,
    title: 'The long summer of idol shows!',
  },
  {name: 'year', snapshot: typicalSnapshot, period: 'year', theme: 'lavender'},
  {name: 'all-time-japanese', snapshot: typicalSnapshot, period: 'allTime', locale: 'ja', theme: 'sky'},
  {name: 'five-digit-totals', snapshot: extremeSnapshot, period: 'allTime', theme: 'night'},
];

const DAY_CASES = [
  {name: 'day', snapshot: buildMonth([3, 2, 1], ONE_DAY), theme: 'sky', title: 'Last show of the year'},
  {name: 'day-tie-of-3', snapshot: buildMonth([1, 1, 1], ONE_DAY), locale: 'ja'},
  {name: 'day-tie-of-5', snapshot: buildMonth([1, 1, 1, 1, 1], ONE_DAY), theme: 'mint'},
  {name: 'day-tie-of-10', snapshot: buildMonth(Array(12).fill(1), ONE_DAY), topN: 10, theme: 'lavender'},
];

async function applyOptions(app, {theme = 'rose', topN = 5, title = '', hideCounts = false}) {
  const {t} = app;
  await app.pressRow(t('share.options'));
  await app.selectOption(t(`share.themes.${theme}`));
  await app.selectOption(t('share.topN', {topN}));
  await app.fillField(t('share.titleLabel'), title);
  await app.page.getByRole('switch', {name: t('share.showCounts')}).setChecked(!hideCounts);
  await app.pressButton(t('common.done'));
}

async function saveImage(app, name) {
  const download = await app.downloadShareImage();
  await download.saveAs(`screenshots/share-images/${name}.png`);
}

for (const {name, snapshot, locale = 'en', period = 'month', monthsBack = 0, category, ...options} of CASES) {
  test.describe(name, () => {
    test.use({locale});
    test('summary and ranking', async ({app, app: {t}}) => {
      await app.launchApp(snapshot);
      await app.openTab('stats');
      await app.selectOption(t(`stats.period.${period}`));
      await app.selectOption(category ?? t('stats.allCategories'));
      for (let step = 0; step < monthsBack; step++) {
        await app.pressButton(t('common.previous.month'));
      }
      await app.pressButton(t('stats.share'));
      await applyOptions(app, options);
      await saveImage(app, `summary-${name}`);
      await app.selectOption(t('share.ranking'));
      await saveImage(app, `ranking-${name}`);
    });
  });
}

for (const {name, snapshot, locale = 'en', ...options} of DAY_CASES) {
  test.describe(name, () => {
    test.use({locale});
    test('recap', async ({app}) => {
      await app.launchApp(snapshot);
      await app.pressButton(/^Share Sun|をシェア$/);
      await applyOptions(app, options);
      await saveImage(app, name);
    });
  });
}
