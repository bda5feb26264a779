import type {ComponentRef, RefObject} from 'react';
import type {View} from 'react-native';

export type CaptureViewRef = RefObject<ComponentRef<typeof View> | null>;

export type SaveImageResult = 'saved' | 'permissionDenied';

export interface ImageExporter {
  /**
   * Renders the view as a PNG of `SHARE_IMAGE_WIDTH` × `SHARE_IMAGE_HEIGHT` pixels and returns its URI.
   * `fileName` includes the extension, as in `nanmai-2027-01.png`.
   */
  captureImage(viewRef: CaptureViewRef, fileName: string): Promise<string>;
  /** Resolves when the share sheet closes, whether the user shared or canceled. Android rejects an overlapping call. */
  shareImage(imageUri: string): Promise<void>;
  /** Requests the add-only photo-library permission where the platform needs it. */
  saveImageToPhotos(imageUri: string): Promise<SaveImageResult>;
  /** Call it only at launch: a receiving app can read a file after the share sheet has closed. */
  deleteCapturedImages(): Promise<void>;
}
