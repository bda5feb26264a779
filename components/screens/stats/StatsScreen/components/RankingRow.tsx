import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {CountText} from '@/components/blocks/CountText/CountText';
import {Text} from '@/components/blocks/Text/Text';
import {usePalette} from '@/hooks/usePalette';
import type {RankingEntry} from '@/services/StatsService/types';
import {formatPercent} from '@/utils/formatNumber';
import {joinDetails} from '@/utils/text/joinDetails';
import {getMarkColor} from '@/utils/theme/contrast';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface RankingRowProps {
  entry: RankingEntry;
  /** The photo count that fills the bar. */
  maxCount: number;
  onPress: () => void;
}

export const RankingRow: FC<RankingRowProps> = ({entry, maxCount, onPress}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const {rank, name, group, photoCount} = entry;
  const percent = formatPercent(entry.sharePercent);

  return (
    <Pressable
      role="button"
      aria-label={joinDetails([
        t('stats.rank', {rank}),
        name,
        group,
        t('common.photoCount', {count: photoCount}),
        percent,
      ])}
      className="flex-row items-center gap-3 px-4 py-2 active:bg-field"
      onPress={onPress}
    >
      <View
        className={mergeClasses(
          'h-7 min-w-7 items-center justify-center rounded-full bg-field px-1',
          rank === 1 && 'bg-primaryMuted',
        )}
      >
        <Text
          variant="overline"
          isTabular
          maxFontSizeMultiplier={1.25}
          className={rank === 1 ? 'text-primary' : 'text-text'}
        >
          {rank}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={2}>
          {name}{' '}
          {group !== null && (
            <Text variant="caption" className="leading-[22px]">
              {group}
            </Text>
          )}
        </Text>
        <View className="h-1.5 rounded-full bg-field">
          <View
            className="h-1.5 min-w-1.5 rounded-full"
            style={{
              width: `${(photoCount / maxCount) * 100}%`,
              backgroundColor: getMarkColor(entry.color, palette.field),
            }}
          />
        </View>
      </View>
      <View className="min-w-14 items-end">
        <CountText count={photoCount} className="-mb-0.5" />
        <Text variant="caption" isTabular maxFontSizeMultiplier={1.5}>
          {percent}
        </Text>
      </View>
    </Pressable>
  );
};
