import {Directory, File, Paths} from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import {PixelRatio, Platform} from 'react-native';
import uuid from 'react-native-uuid';
import {captureRef} from 'react-native-view-shot';
import type {CaptureViewRef, ImageExporter, SaveImageResult} from '@/types/dependencies/ImageExporter';
import {SHARE_IMAGE_HEIGHT, SHARE_IMAGE_WIDTH} from '@/utils/shareImageSize';

const IMAGES_DIRECTORY_NAME = 'share-images';
const ANDROID_11_API_LEVEL = 30;

function captureBase64Png(viewRef: CaptureViewRef): Promise<string> {
  // `width` and `height` are in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(viewRef, {
    format: 'png',
    result: 'base64',
    width: SHARE_IMAGE_WIDTH / pixelsPerUnit,
    height: SHARE_IMAGE_HEIGHT / pixelsPerUnit,
  });
}

async function requestSavePermission(): Promise<boolean> {
  // From Android 11, the image is inserted through MediaStore, which needs no permission.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
    return true;
  }
  const isWriteOnly = true;
  const {granted} = await MediaLibrary.requestPermissionsAsync(isWriteOnly, []);
  return granted;
}

export class DeviceImageExporter implements ImageExporter {
  async captureImage(viewRef: CaptureViewRef, fileName: string): Promise<string> {
    const base64Png = await captureBase64Png(viewRef);
    // One directory per capture: a receiving app can still be reading an earlier file with the same name.
    const directory = new Directory(Paths.cache, IMAGES_DIRECTORY_NAME, uuid.v4());
    directory.create({intermediates: true});
    const file = new File(directory, fileName);
    await file.write(base64Png, {encoding: 'base64'});
    return file.uri;
  }

  shareImage(imageUri: string): Promise<void> {
    return Sharing.shareAsync(imageUri, {mimeType: 'image/png', UTI: 'public.png'});
  }

  async saveImageToPhotos(imageUri: string): Promise<SaveImageResult> {
    if (!(await requestSavePermission())) {
      return 'permissionDenied';
    }
    await MediaLibrary.Asset.create(imageUri);
    return 'saved';
  }

  async deleteCapturedImages(): Promise<void> {
    const directory = new Directory(Paths.cache, IMAGES_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  }
}
