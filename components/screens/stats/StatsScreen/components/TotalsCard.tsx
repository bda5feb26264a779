import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Text} from '@/components/blocks/Text/Text';
import type {PeriodStats} from '@/services/StatsService/types';
import type {CategoryFilter} from '@/types/models/CategoryFilter';
import type {StatsPeriod} from '@/types/models/Period';
import type {YearMonth} from '@/utils/date/yearMonth';
import {formatNumber} from '@/utils/formatNumber';
import {BarPlot} from '../../charts/BarPlot/BarPlot';
import {DailyChart} from '../../charts/DailyChart/DailyChart';
import {MonthlyChart} from '../../charts/MonthlyChart/MonthlyChart';
import {PreviousTotal} from './PreviousTotal';

interface TotalsCardProps {
  period: StatsPeriod;
  filter: CategoryFilter;
  stats: PeriodStats;
  onSelectMonth: (month: YearMonth) => void;
}

export const TotalsCard: FC<TotalsCardProps> = ({period, filter, stats, onSelectMonth}) => {
  const {t} = useTranslation();
  const {photoCount, eventDayCount, buckets} = stats;

  return (
    <Card className="gap-3 pt-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-2">
        <View>
          <View
            accessible
            aria-label={t('common.photoCount', {count: photoCount})}
            className="-mb-1 flex-row flex-wrap items-baseline gap-x-1.5"
          >
            <Text variant="total">{formatNumber(photoCount)}</Text>
            <Text variant="label" maxFontSizeMultiplier={1.25}>
              {t('common.photoUnit', {count: photoCount})}
            </Text>
          </View>
          {period.type !== 'allTime' && <PreviousTotal period={period} filter={filter} />}
        </View>
        <View accessible aria-label={t('common.eventDayCount', {count: eventDayCount})} className="ml-auto items-end">
          <Text variant="title" className="-mb-0.5">
            {formatNumber(eventDayCount)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.5}>
            {t('stats.eventDayUnit', {count: eventDayCount})}
          </Text>
        </View>
      </View>
      {period.type === 'month' ? (
        <DailyChart buckets={buckets} />
      ) : (
        <MonthlyChart
          buckets={buckets}
          hasYearLabels={period.type === 'allTime'}
          renderPlot={(plotProps) => <BarPlot {...plotProps} />}
          onSelectMonth={onSelectMonth}
        />
      )}
    </Card>
  );
};
