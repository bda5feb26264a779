import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Text} from '@/components/blocks/Text/Text';
import type {LocalDate} from '@/contract/fields';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {usePalette} from '@/hooks/usePalette';
import type {PerformerStats} from '@/services/StatsService/types';
import {formatNumber} from '@/utils/formatNumber';
import {getMarkColor} from '@/utils/theme/contrast';
import {LinePlot} from '../../charts/LinePlot/LinePlot';
import {MonthlyChart} from '../../charts/MonthlyChart/MonthlyChart';

interface PerformerFiguresProps {
  stats: PerformerStats;
  color: string;
  today: LocalDate;
}

export const PerformerFigures: FC<PerformerFiguresProps> = ({stats, color, today}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();
  const lineColor = getMarkColor(color, usePalette().card);
  const figures = [
    {count: stats.allTimeCount, label: t('stats.detail.allTime')},
    {count: stats.currentYearCount, label: t('stats.detail.inPeriod', {period: formatDate(today, 'year')})},
    {count: stats.currentMonthCount, label: t('stats.detail.inPeriod', {period: formatDate(today, 'month')})},
  ];

  return (
    <View className="gap-3">
      <Card className="flex-row flex-wrap justify-around gap-x-3 gap-y-2 px-2 py-3">
        {figures.map(({count, label}) => (
          <View
            key={label}
            accessible
            aria-label={`${t('common.photoCount', {count})} ${label}`}
            className="items-center"
          >
            <Text variant="title">{formatNumber(count)}</Text>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </Card>
      <Card className="gap-1">
        <Text variant="label" role="heading">
          {t('stats.detail.byMonth')}
        </Text>
        <MonthlyChart
          buckets={stats.monthBuckets}
          hasYearLabels
          renderPlot={(plotProps) => <LinePlot {...plotProps} allBuckets={stats.monthBuckets} color={lineColor} />}
        />
      </Card>
    </View>
  );
};
