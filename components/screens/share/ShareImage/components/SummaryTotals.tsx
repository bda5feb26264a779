import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PeriodStats} from '@/services/StatsService/types';
import {formatNumber} from '@/utils/formatNumber';
import {fitOneLine} from '../fitText';
import {ImageText} from './ImageText';

export const NARROW_TOTALS_WIDTH = 216;
export const WIDE_TOTALS_HEIGHT = 120;

interface SummaryTotalsProps {
  stats: PeriodStats;
  /** Puts the details beside the total instead of below it. */
  isWide: boolean;
}

export const SummaryTotals: FC<SummaryTotalsProps> = ({stats, isWide}) => {
  const {t} = useTranslation();
  const totalText = formatNumber(stats.photoCount);
  const totalSize = isWide ? fitOneLine(totalText, 310, 96) : fitOneLine(totalText, NARROW_TOTALS_WIDTH - 16, 116);

  return (
    <View
      className={isWide ? 'flex-row items-center gap-4' : undefined}
      style={isWide ? {height: WIDE_TOTALS_HEIGHT} : {width: NARROW_TOTALS_WIDTH}}
    >
      <ImageText size={totalSize} weight="extrabold" style={{marginVertical: -totalSize * 0.12}}>
        {totalText}
      </ImageText>
      <View className="gap-0.5">
        <ImageText size={22}>{t('share.image.totalUnit', {count: stats.photoCount})}</ImageText>
        <ImageText size={18} weight="normal">
          {t('common.eventDayCount', {count: stats.eventDayCount})}
        </ImageText>
        <ImageText size={18} weight="normal">
          {t('common.performerCount', {count: stats.ranking.length})}
        </ImageText>
      </View>
    </View>
  );
};
