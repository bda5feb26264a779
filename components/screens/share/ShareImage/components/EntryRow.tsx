import {use, type FC} from 'react';
import {View} from 'react-native';
import type {RankingEntry} from '@/services/StatsService/types';
import {formatNumber} from '@/utils/formatNumber';
import {CONTENT_WIDTH} from '../canvas';
import {estimateTextWidth, fitOneLine} from '../fitText';
import {ShareThemeContext} from '../ShareImageContent';
import {ImageText} from './ImageText';

/** The padding, the rank, the dot and the gaps between them. */
const FIXED_WIDTH = 104;
/** A group that would be smaller than this is left out. */
const MIN_GROUP_FONT_SIZE = 11;

interface EntryRowProps {
  entry: RankingEntry;
  height: number;
  showCount: boolean;
}

export const EntryRow: FC<EntryRowProps> = ({entry: {rank, name, group, color, photoCount}, height, showCount}) => {
  const theme = use(ShareThemeContext);
  const size = Math.min(21, height * 0.62);
  const countText = showCount ? formatNumber(photoCount) : '';
  const textWidth = CONTENT_WIDTH - FIXED_WIDTH - estimateTextWidth(countText) * size;
  const nameSize = fitOneLine(name, textWidth, size);
  const groupSize =
    group === null ? 0 : fitOneLine(` ${group}`, textWidth - estimateTextWidth(name) * nameSize, size * 0.76);

  return (
    <View
      className="flex-row items-center gap-2.5 pl-3 pr-4"
      style={{height, borderRadius: height * 0.3, backgroundColor: theme.panel}}
    >
      <ImageText size={size * 0.95} weight="extrabold" style={{width: 26, textAlign: 'center'}}>
        {rank}
      </ImageText>
      <View
        className="rounded-full border"
        style={{width: size * 0.8, height: size * 0.8, backgroundColor: color, borderColor: `${theme.text}66`}}
      />
      <View className="flex-1 flex-row items-baseline gap-1.5">
        <ImageText size={nameSize}>{name}</ImageText>
        {groupSize >= MIN_GROUP_FONT_SIZE && (
          <ImageText size={groupSize} weight="normal">
            {group}
          </ImageText>
        )}
      </View>
      <ImageText size={size} weight="extrabold">
        {countText}
      </ImageText>
    </View>
  );
};
