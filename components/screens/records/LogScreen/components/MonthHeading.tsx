import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {useContainer} from '@/hooks/useContainer';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {useLocalQuery} from '@/hooks/useLocalQuery';
import {useToday} from '@/hooks/useToday';
import {ALL_CATEGORIES} from '@/types/models/CategoryFilter';
import {toYear, type YearMonth} from '@/utils/date/yearMonth';
import {joinDetails} from '@/utils/text/joinDetails';

interface MonthHeadingProps {
  month: YearMonth;
}

export const MonthHeading: FC<MonthHeadingProps> = ({month}) => {
  const {t} = useTranslation();
  const {statsService} = useContainer();
  const formatDate = useDateFormatter();
  const isCurrentYear = toYear(month) === toYear(useToday());
  const totals = useLocalQuery(['monthTotals', month], () =>
    statsService.getTotals({type: 'month', month}, ALL_CATEGORIES),
  );

  return (
    <View className="-mb-1 flex-row flex-wrap items-baseline justify-between gap-x-2 px-1 pt-4">
      <Text variant="heading" role="heading">
        {formatDate(month, isCurrentYear ? 'month' : 'yearMonth')}
      </Text>
      {totals.photoCount > 0 && (
        <Text variant="caption">
          {joinDetails([
            t('common.photoCount', {count: totals.photoCount}),
            t('common.eventDayCount', {count: totals.eventDayCount}),
          ])}
        </Text>
      )}
    </View>
  );
};
