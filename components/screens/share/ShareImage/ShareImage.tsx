import {LinearGradient} from 'expo-linear-gradient';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {PrintFan} from '@/components/blocks/PrintFan/PrintFan';
import {SHARE_THEMES} from '@/utils/theme/shareThemes';
import {CANVAS_HEIGHT, CANVAS_PADDING, CANVAS_WIDTH} from './canvas';
import {ImageFooter} from './components/ImageFooter';
import {ImageHeader} from './components/ImageHeader';
import {RankingBody} from './components/RankingBody';
import {SummaryBody} from './components/SummaryBody';
import {ShareThemeContext, type ShareImageContent} from './ShareImageContent';

interface ShareImageProps {
  content: ShareImageContent;
  /** In points. The height follows from the 4:5 aspect ratio. */
  width: number;
}

/** Draws both the live preview and the view that is captured. */
export const ShareImage: FC<ShareImageProps> = ({content, width}) => {
  const theme = SHARE_THEMES[content.theme];
  const scale = width / CANVAS_WIDTH;
  const Body = content.type === 'ranking' ? RankingBody : SummaryBody;

  return (
    <ShareThemeContext value={theme}>
      <View className="items-center justify-center overflow-hidden" style={{width, height: CANVAS_HEIGHT * scale}}>
        <LinearGradient
          colors={theme.gradient}
          start={{x: 0.25, y: 0}}
          end={{x: 0.75, y: 1}}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={{width: CANVAS_WIDTH, height: CANVAS_HEIGHT, paddingHorizontal: CANVAS_PADDING, transform: [{scale}]}}
        >
          <ImageHeader content={content} />
          <View className="flex-1 items-center justify-center">
            {content.stats.photoCount === 0 ? <PrintFan printWidth={170} icon="heart" /> : <Body content={content} />}
          </View>
          <ImageFooter content={content} />
        </View>
      </View>
    </ShareThemeContext>
  );
};
