import {screen} from '@testing-library/react-native';
import {PixelRatio, StyleSheet} from 'react-native';
import {
  getCaptureView,
  getPreviewTexts,
  getTexts,
  openBuilder,
  renderAppWithRanking,
  selectTopThreeWithoutCounts,
} from '../helpers/shareBuilder';
import {fillField, openTab, pressButton, selectOption} from '../helpers/userActions';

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

test('disables Create and shows a hint for a month without records', async () => {
  await renderAppWithRanking();
  await openTab('Stats');
  await pressButton('Previous month');

  await pressButton('Share');

  expect(screen.getByRole('button', {name: 'Create'})).toBeDisabled();
  expect(screen.getByText('Log at least one photo in this period to create an image.')).toBeOnTheScreen();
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

test('confirms a save to Photos', async () => {
  await openBuilder();

  await pressButton('Save to Photos');

  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
});

test('marks Create as busy while the image is rendering', async () => {
  const {imageExporter} = await openBuilder();
  imageExporter.captureImage.mockReturnValue(new Promise(() => {}));

  await pressButton('Create');

  expect(screen.getByRole('button', {name: 'Create'})).toBeBusy();
});

test('remembers the options after a restart', async () => {
  const app = await openBuilder();
  await selectTopThreeWithoutCounts();

  await app.restartApp();
  await pressButton('Share Sat, Dec 5');

  expect(screen.getByRole('button', {name: 'Options · Rose · Top 3 · Counts hidden'})).toBeOnTheScreen();
});
