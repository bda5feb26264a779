import type {CaptureViewRef, ImageExporter, SaveImageResult} from '@/types/dependencies/ImageExporter';
import {SHARE_IMAGE_HEIGHT, SHARE_IMAGE_WIDTH} from '@/utils/shareImageSize';
import html2canvas from 'html2canvas-pro';

/** Downloads the image in place of the share sheet and the photo library. */
export class BrowserImageExporter implements ImageExporter {
  isPermissionDenied = false;
  isCaptureFailing = false;
  private readonly fileNamesByUri = new Map<string, string>();

  async captureImage(viewRef: CaptureViewRef, fileName: string): Promise<string> {
    if (this.isCaptureFailing) {
      throw new Error(`capture of ${fileName} failed because isCaptureFailing is true`);
    }
    const element = viewRef.current as unknown as HTMLElement;
    const canvas = Object.assign(document.createElement('canvas'), {
      width: SHARE_IMAGE_WIDTH,
      height: SHARE_IMAGE_HEIGHT,
    });
    await html2canvas(element, {
      canvas,
      scale: SHARE_IMAGE_WIDTH / element.getBoundingClientRect().width,
      logging: false,
    });
    const imageUri = canvas.toDataURL('image/png');
    this.fileNamesByUri.set(imageUri, fileName);
    return imageUri;
  }

  async shareImage(imageUri: string): Promise<void> {
    Object.assign(document.createElement('a'), {href: imageUri, download: this.fileNamesByUri.get(imageUri)}).click();
  }

  async saveImageToPhotos(imageUri: string): Promise<SaveImageResult> {
    if (this.isPermissionDenied) {
      return 'permissionDenied';
    }
    await this.shareImage(imageUri);
    return 'saved';
  }

  async deleteCapturedImages(): Promise<void> {
    this.fileNamesByUri.clear();
  }
}
