import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import type {Bucket} from '@/services/StatsService/types';
import {BarPlot} from '../BarPlot/BarPlot';
import {getMaxCount} from '../chartLayout';
import {useChartWidth} from '../useChartWidth';

const LABELED_DAYS = [1, 8, 15, 22, 29];

interface DailyChartProps {
  buckets: Bucket[];
}

export const DailyChart: FC<DailyChartProps> = ({buckets}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();
  const columnWidth = useChartWidth() / buckets.length;
  const values = buckets
    .filter((bucket) => bucket.photoCount > 0)
    .map((bucket) => `${formatDate(bucket.key, 'monthDay')}: ${bucket.photoCount}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={t('stats.dailyChartSummary', {values})}>
      <BarPlot buckets={buckets} scale={{columnWidth, maxCount: getMaxCount(buckets)}} />
      <View className="mt-1 h-[14px]">
        {LABELED_DAYS.filter((day) => day <= buckets.length).map((day) => (
          <Text
            key={day}
            variant="chart"
            className="absolute -ml-3 w-6 text-center"
            style={{left: (day - 0.5) * columnWidth}}
          >
            {day}
          </Text>
        ))}
      </View>
    </View>
  );
};
