import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useContentWidth} from '@/hooks/useContentWidth';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from '../../ShareImage/canvas';
import {ShareImage} from '../../ShareImage/ShareImage';
import type {ShareImageContent} from '../../ShareImage/ShareImageContent';

const ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT;
const MIN_HEIGHT = 170;

interface PreviewProps {
  content: ShareImageContent;
}

/** Takes the height that the controls leave, up to the full width of the screen. */
export const Preview: FC<PreviewProps> = ({content}) => {
  const {t} = useTranslation();
  const maxHeight = useContentWidth() / ASPECT_RATIO;
  const [height, setHeight] = useState(maxHeight);
  const names = content.stats.ranking
    .slice(0, content.topN)
    .map((entry) => entry.name)
    .join(', ');

  return (
    <View
      className="grow items-center"
      style={{minHeight: MIN_HEIGHT, maxHeight}}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
    >
      <View
        accessible
        role="img"
        aria-label={t('share.previewSummary', {title: content.title, names})}
        className="absolute overflow-hidden rounded-card"
      >
        <ShareImage content={content} width={height * ASPECT_RATIO} />
      </View>
    </View>
  );
};
