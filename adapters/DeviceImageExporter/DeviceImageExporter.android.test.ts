import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {DeviceImageExporter} from './DeviceImageExporter';

jest.mock('expo-media-library', () => ({requestPermissionsAsync: jest.fn(), Asset: {create: jest.fn()}}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn(async () => '')}));

function saveImageAtApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return new DeviceImageExporter().saveImageToPhotos('file:///image.png');
}

afterEach(() => jest.clearAllMocks());

test.each([2, 2.75, 3])('captures 1080 × 1350 pixels at pixel ratio %d', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  const viewRef = {current: {}};

  await new DeviceImageExporter().captureImage(viewRef, 'image.png');

  expect(captureRef).toHaveBeenCalledWith(viewRef, {format: 'png', result: 'base64', width: 1080, height: 1350});
});

test('saves without a permission request from API level 30', async () => {
  const result = await saveImageAtApiLevel(30);

  expect(result).toBe('saved');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Asset.create).toHaveBeenCalledWith('file:///image.png');
});

test.each([
  {granted: true, expected: 'saved'},
  {granted: false, expected: 'permissionDenied'},
])(
  'returns $expected at API level 29 when the write-only request has granted: $granted',
  async ({granted, expected}) => {
    requestPermissionsAsync.mockResolvedValue({granted});

    const result = await saveImageAtApiLevel(29);

    expect(result).toBe(expected);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  },
);
