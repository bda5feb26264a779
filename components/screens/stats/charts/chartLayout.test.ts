import {getMaxCount, layOutValueLabels} from './chartLayout';

test.each([
  ['omits empty buckets', [0, 3, 0], ['3']],
  ['keeps adjacent one-digit labels', [4, 3, 4], ['4', '4', '3']],
  ['keeps the larger of two overlapping labels', [0, 98, 100, 0], ['100']],
  ['omits a wide label beside a taller mark', [0, 200, 900, 0], ['900']],
  ['keeps adjacent wide labels at different heights', [0, 20, 100, 0], ['100', '20']],
])('%s', (_title, photoCounts, expectedTexts) => {
  const buckets = photoCounts.map((photoCount, index) => ({key: String(index), photoCount}));

  const labels = layOutValueLabels(buckets, {columnWidth: 10, maxCount: getMaxCount(buckets)});

  expect(labels.map((label) => label.text)).toEqual(expectedTexts);
});
