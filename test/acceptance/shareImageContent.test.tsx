import {screen, within} from '@testing-library/react-native';
import {
  getCaptureView,
  getPreviewTexts,
  openBuilder,
  renderAppWithRanking,
  selectTopThreeWithoutCounts,
} from '../helpers/shareBuilder';
import {openTab, pressButton, selectOption} from '../helpers/userActions';

async function openBuilderAfterSelecting(optionLabel: string) {
  await renderAppWithRanking();
  await openTab('Stats');
  await selectOption(optionLabel);
  await pressButton('Share');
}

test('removes the totals from the summary when counts are hidden', async () => {
  await openBuilder();

  await selectTopThreeWithoutCounts();
  await selectOption('Month summary');

  expect(getPreviewTexts().join(' ')).not.toMatch(/40|\d photos|event day|performers/);
});

test('names the category filter on the image', async () => {
  await openBuilderAfterSelecting('Live');

  expect(getPreviewTexts()).toContain('December 2026 · Live');
});

test.each([
  ['Year', 'performers J F M A M J J A S O N 40 D 1 Mika'],
  ['All time', 'performers 40 2026 1 Mika'],
])('draws bars in place of the calendar for %s', async (periodLabel, expectedText) => {
  await openBuilderAfterSelecting(periodLabel);

  expect(getPreviewTexts().join(' ')).toContain(expectedText);
});

test('starts the calendar on the week start from Settings', async () => {
  await renderAppWithRanking();
  await openTab('Settings');
  await pressButton(/Week starts on/);
  await selectOption('Monday');

  await openTab('Stats');
  await pressButton('Share');

  expect(getPreviewTexts().join('')).toContain('MTWTFSS');
});

test("opens a day's recap from its header in Log", async () => {
  await renderAppWithRanking();

  await pressButton('Share Sat, Dec 5');

  expect(getPreviewTexts()).toContain('Saturday, December 5, 2026 · 40 photos');
  expect(screen.queryByRole('radio', {name: 'Month summary'})).not.toBeOnTheScreen();
});

test('ignores the system text size in every text of the captured view', async () => {
  await openBuilder();

  const texts = within(getCaptureView()).getAllByText(/./, {includeHiddenElements: true});

  expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
});
