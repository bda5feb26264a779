import Ionicons from '@expo/vector-icons/Ionicons';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InstantPrint} from '@/components/blocks/InstantPrint/InstantPrint';
import type {RankingEntry} from '@/services/StatsService/types';
import {formatNumber} from '@/utils/formatNumber';
import {getTextColorOn} from '@/utils/theme/contrast';
import {LIGHT_COLORS, WHITE} from '@/utils/theme/tokens';
import {fitOneLine} from '../fitText';
import {ImageText} from './ImageText';
import {PrintCaption} from './PrintCaption';

const MEDAL_COLORS = ['#F9C532', '#CFD3DC', '#E0A06E'];

interface RankPrintProps {
  entry: RankingEntry;
  width: number;
  tiltDegrees: number;
  showCount: boolean;
}

export const RankPrint: FC<RankPrintProps> = ({entry, width, tiltDegrees, showCount}) => {
  const {t} = useTranslation();
  const countText = formatNumber(entry.photoCount);
  const textColor = getTextColorOn(entry.color);
  const medalSize = Math.round(width * 0.29);

  return (
    <View
      className="items-center"
      style={{
        paddingTop: medalSize * 0.42,
        zIndex: entry.rank === 1 ? 1 : 0,
        transform: [{rotate: `${tiltDegrees}deg`}],
      }}
    >
      <InstantPrint width={width} color={entry.color} caption={<PrintCaption entry={entry} printWidth={width} />}>
        {showCount ? (
          <>
            <ImageText size={fitOneLine(countText, width * 0.74, width * 0.44)} weight="extrabold" color={textColor}>
              {countText}
            </ImageText>
            <ImageText size={Math.max(width * 0.1, 11)} color={textColor} style={{marginTop: -width * 0.03}}>
              {t('common.photoUnit', {count: entry.photoCount})}
            </ImageText>
          </>
        ) : undefined}
      </InstantPrint>
      <View
        className="absolute top-0 items-center justify-center rounded-full"
        style={{
          width: medalSize,
          height: medalSize,
          borderWidth: Math.round(medalSize * 0.06),
          borderColor: WHITE,
          backgroundColor: MEDAL_COLORS[entry.rank - 1],
        }}
      >
        <Ionicons name={entry.rank === 1 ? 'trophy' : 'medal'} size={medalSize * 0.5} color={LIGHT_COLORS.text} />
      </View>
    </View>
  );
};
