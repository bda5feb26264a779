import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';
import {ColorDot} from '@/components/blocks/ColorDot/ColorDot';
import {Text} from '@/components/blocks/Text/Text';
import {usePalette} from '@/hooks/usePalette';
import {getSharePercent} from '@/services/StatsService/rankPerformers';
import type {RankingEntry} from '@/services/StatsService/types';
import {formatPercent} from '@/utils/formatNumber';
import {sumBy} from '@/utils/sumBy';
import {getMarkColor} from '@/utils/theme/contrast';
import {createDonutSlices} from '../createDonutSlices';

// Between the marks of a white and of a black performer, in both color schemes.
const OTHERS_COLOR = '#96919B';
const RADIUS = 56;
const INNER_RADIUS = 37;
const SLICE_GAP = 2;

interface PerformerDonutProps {
  ranking: RankingEntry[];
}

/** The top of the ranking card: a donut of the performers' shares, with its legend in slice order. */
export const PerformerDonut: FC<PerformerDonutProps> = ({ranking}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const slices = createDonutSlices(ranking, {name: t('stats.others'), color: OTHERS_COLOR}).map((slice) => ({
    ...slice,
    color: getMarkColor(slice.color, palette.card),
  }));
  const totalCount = sumBy(slices, (slice) => slice.photoCount);
  const values = slices
    .map((slice) => `${slice.name}: ${formatPercent(getSharePercent(slice.photoCount, totalCount))}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.donutSummary', {values})}
      className="flex-row items-center gap-4 rounded-t-card bg-card px-4 pb-2 pt-4"
    >
      <View
        className="items-center justify-center"
        style={{width: 2 * RADIUS, height: 2 * RADIUS, pointerEvents: 'none'}}
      >
        <PieChart
          donut
          data={slices.map((slice) => ({value: slice.photoCount, color: slice.color}))}
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={palette.card}
          strokeColor={palette.card}
          strokeWidth={slices.length > 1 ? SLICE_GAP : 0}
        />
        <View className="absolute items-center">
          <Text variant="heading" allowFontScaling={false} className="leading-[22px]">
            {ranking.length}
          </Text>
          <Text variant="chart">{t('stats.performerUnit', {count: ranking.length})}</Text>
        </View>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-y-2">
        {slices.map((slice, index) => (
          <View key={index} className="w-1/2 flex-row items-center gap-1.5 pr-1">
            <ColorDot color={slice.color} size={10} />
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.25} className="flex-1 text-text">
              {slice.name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};
