import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {PixelRatio} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {DeviceImageExporter} from './DeviceImageExporter';

jest.mock('expo-media-library', () => ({requestPermissionsAsync: jest.fn(), Asset: {create: jest.fn()}}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn(async () => '')}));

afterEach(() => jest.clearAllMocks());

test.each([
  {pixelRatio: 2, width: 540, height: 675},
  {pixelRatio: 2.75, width: 392.72727272727275, height: 490.90909090909093},
  {pixelRatio: 3, width: 360, height: 450},
])('captures $width × $height points at pixel ratio $pixelRatio', async ({pixelRatio, width, height}) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  const viewRef = {current: {}};

  await new DeviceImageExporter().captureImage(viewRef, 'image.png');

  expect(captureRef).toHaveBeenCalledWith(viewRef, {format: 'png', result: 'base64', width, height});
});

test('saves to Photos with the add-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({granted: true});

  const result = await new DeviceImageExporter().saveImageToPhotos('file:///image.png');

  expect(result).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///image.png');
});

test('saves nothing when the permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({granted: false});

  const result = await new DeviceImageExporter().saveImageToPhotos('file:///image.png');

  expect(result).toBe('permissionDenied');
  expect(Asset.create).not.toHaveBeenCalled();
});
