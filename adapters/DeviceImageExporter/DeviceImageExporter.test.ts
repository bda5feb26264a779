import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {captureRef} from 'react-native-view-shot';
import {DeviceImageExporter} from './DeviceImageExporter';

jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sharing');
jest.mock('react-native-view-shot');

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const exporter = new DeviceImageExporter();

function captureImage() {
  return exporter.captureImage({current: null}, 'nanmai-2028-01.png');
}

beforeEach(() => {
  captureRef.mockResolvedValue(Buffer.from(PNG_SIGNATURE).toString('base64'));
});

describe('captureImage', () => {
  test('returns a file URI in the cache that ends with fileName', async () => {
    expect(await captureImage()).toMatch(/^file:\/\/.*\/cache\/share-images\/[\w-]+\/nanmai-2028-01\.png$/);
  });

  test('writes the captured bytes', async () => {
    const imageUri = await captureImage();

    expect([...(await new File(imageUri).bytes())]).toEqual(PNG_SIGNATURE);
  });

  test('returns a different URI for each capture with the same fileName', async () => {
    expect(await captureImage()).not.toBe(await captureImage());
  });

  test('rejects when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('view is invalid'));

    await expect(captureImage()).rejects.toThrow('view is invalid');
  });
});

test('shareImage opens the share sheet with the PNG type', async () => {
  await exporter.shareImage('file:///image.png');

  expect(shareAsync).toHaveBeenCalledWith('file:///image.png', {mimeType: 'image/png', UTI: 'public.png'});
});

describe('deleteCapturedImages', () => {
  test('deletes the captured images', async () => {
    const imageUri = await captureImage();

    await exporter.deleteCapturedImages();

    expect(new File(imageUri).exists).toBe(false);
  });

  test('keeps the other files in the cache', async () => {
    const otherFile = new File(Paths.cache, 'font.ttf');
    otherFile.create();
    await captureImage();

    await exporter.deleteCapturedImages();

    expect(otherFile.exists).toBe(true);
  });

  test('resolves when there are no images', async () => {
    await exporter.deleteCapturedImages();

    await expect(exporter.deleteCapturedImages()).resolves.toBeUndefined();
  });
});
