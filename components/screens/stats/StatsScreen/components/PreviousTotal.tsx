import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/blocks/Text/Text';
import {useContainer} from '@/hooks/useContainer';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {useLocalQuery} from '@/hooks/useLocalQuery';
import type {CategoryFilter} from '@/types/models/CategoryFilter';
import type {CalendarPeriod} from '@/types/models/Period';
import {getPeriodRange, shiftPeriod} from '@/utils/date/period';

interface PreviousTotalProps {
  period: CalendarPeriod;
  filter: CategoryFilter;
}

export const PreviousTotal: FC<PreviousTotalProps> = ({period, filter}) => {
  const {t} = useTranslation();
  const {statsService} = useContainer();
  const formatDate = useDateFormatter();
  const previous = shiftPeriod(period, -1);
  const {photoCount} = useLocalQuery(['totals', previous, filter], () => statsService.getTotals(previous, filter));

  return (
    <Text variant="caption" maxFontSizeMultiplier={1.5}>
      {t('stats.previousTotal', {period: formatDate(getPeriodRange(previous).start, previous.type), photoCount})}
    </Text>
  );
};
