import {screen, within} from '@testing-library/react-native';
import {PixelRatio, StyleSheet} from 'react-native';
import {buildCategory, buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {fillField, openTab, pressButton, selectOption, toggleSwitch} from '../helpers/userActions';

const COUNTS = {Mika: 18, Rin: 11, Yui: 7, Sora: 4};
const rows = {
  categories: [buildCategory()],
  performers: Object.keys(COUNTS).map((name) => buildPerformer({id: name, name})),
  records: Object.entries(COUNTS).map(([name, count]) =>
    buildRecord({id: `record-${name}`, date: '2026-12-05', performerId: name, count, categoryId: 'live'}),
  ),
};

async function openBuilder() {
  const app = await renderApp({rows});
  await openTab('Stats');
  await pressButton('Share');
  return app;
}

async function selectTopThreeWithoutCounts() {
  await selectOption('Ranking');
  await pressButton(/^Options/);
  await selectOption('Top 3');
  await toggleSwitch('Show counts');
  await pressButton('Done');
}

function getTexts(element) {
  return within(element)
    .getAllByText(/\w/, {includeHiddenElements: true})
    .map((text) => String(text.props.children));
}

function getPreviewTexts() {
  return getTexts(screen.getByLabelText(/^Preview/));
}

function getCaptureView() {
  return screen.getByTestId('capture-view', {includeHiddenElements: true});
}

test('previews and captures the top three without numbers when counts are hidden', async () => {
  await openBuilder();

  await selectTopThreeWithoutCounts();

  const expectedTexts = ['December 2026', 'My favorites', 'Rin', 'Mika', 'Yui', '+1 more', 'nanmai'];
  expect(getPreviewTexts()).toEqual(expectedTexts);
  expect(getTexts(getCaptureView())).toEqual(expectedTexts);
});

test('lays the capture view out at 1080×1350 pixels', async () => {
  await openBuilder();

  const {width, height} = StyleSheet.flatten(getCaptureView().children[0].props.style);

  expect([width * PixelRatio.get(), height * PixelRatio.get()]).toEqual([1080, 1350]);
});

test('opens the share sheet with the captured image on Create', async () => {
  const {imageExporter} = await openBuilder();
  await selectTopThreeWithoutCounts();

  await pressButton('Create');

  expect(imageExporter.captureImage).toHaveBeenCalledWith({current: expect.anything()}, 'nanmai-2026-12.png');
  expect(imageExporter.shareImage).toHaveBeenCalledWith('file:///cache/image.png');
});

test('removes the totals from the summary when counts are hidden', async () => {
  await openBuilder();

  await selectTopThreeWithoutCounts();
  await selectOption('Month summary');

  expect(getPreviewTexts().join(' ')).not.toMatch(/40|\d photos|event day|performers/);
});

test('disables Create and shows a hint for a month without records', async () => {
  await renderApp({rows});
  await openTab('Stats');
  await pressButton('Previous month');

  await pressButton('Share');

  expect(screen.getByRole('button', {name: 'Create'})).toBeDisabled();
  expect(screen.getByText('Log at least one photo in this period to create an image.')).toBeOnTheScreen();
});

test('names the category filter on the image', async () => {
  await renderApp({rows});
  await openTab('Stats');
  await selectOption('Live');

  await pressButton('Share');

  expect(getPreviewTexts()).toContain('December 2026 · Live');
});

test("opens a day's recap from its header in Log", async () => {
  await renderApp({rows});

  await pressButton('Share Sat, Dec 5');

  expect(getPreviewTexts()).toContain('Saturday, December 5, 2026 · 40 photos');
});

test.each([
  ['Month', 'Winter tour'],
  ['Year', 'My year in photos'],
])('applies a title typed for the month only to that month: %s', async (periodLabel, expectedTitle) => {
  await openBuilder();
  await pressButton(/^Options/);
  await fillField('Title', 'Winter tour');
  await pressButton('Done');
  await pressButton('Back');

  await selectOption(periodLabel);
  await pressButton('Share');

  expect(getPreviewTexts()[1]).toBe(expectedTitle);
});

test('links to the system settings and keeps Create enabled when saving is denied', async () => {
  const {imageExporter} = await openBuilder();
  imageExporter.saveImageToPhotos.mockResolvedValue('permissionDenied');

  await pressButton('Save to Photos');

  expect(screen.getByRole('button', {name: 'Open system settings'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create'})).toBeEnabled();
});

test('shows an error when the capture fails', async () => {
  const {imageExporter} = await openBuilder();
  imageExporter.captureImage.mockRejectedValue(new Error('capture failed'));

  await pressButton('Create');

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t create the image. Please try again.');
});
