import type {FC} from 'react';
import {PixelRatio, View} from 'react-native';
import type {CaptureViewRef} from '@/types/dependencies/ImageExporter';
import {SHARE_IMAGE_WIDTH} from '@/utils/shareImageSize';
import {SHARE_THEMES} from '@/utils/theme/shareThemes';
import {ShareImage} from '../../ShareImage/ShareImage';
import type {ShareImageContent} from '../../ShareImage/ShareImageContent';

interface CaptureViewProps {
  ref: CaptureViewRef;
  content: ShareImageContent;
}

/** The image off screen, at one device pixel for each image pixel: Android captures at the layout size. */
export const CaptureView: FC<CaptureViewProps> = ({ref, content}) => {
  const width = SHARE_IMAGE_WIDTH / PixelRatio.get();

  return (
    <View
      ref={ref}
      aria-hidden
      testID="capture-view"
      collapsable={false}
      style={{position: 'absolute', top: 0, left: -2 * width, backgroundColor: SHARE_THEMES[content.theme].gradient[1]}}
    >
      <ShareImage content={content} width={width} />
    </View>
  );
};
