import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import type {Bucket} from '@/services/StatsService/types';
import {getToday} from '@/utils/date/localDate';
import {toYear, toYearMonth, type YearMonth} from '@/utils/date/yearMonth';
import {joinDetails} from '@/utils/text/joinDetails';
import {PLOT_HEIGHT, VALUE_LABEL_HEIGHT} from '../../chartLayout';

interface MonthColumnProps {
  bucket: Bucket;
  hasYearLabel: boolean;
  onSelect?: (month: YearMonth) => void;
}

/** The axis label of a month, and the full-height touch and screen-reader target behind its mark. */
export const MonthColumn: FC<MonthColumnProps> = ({bucket: {key: month, photoCount}, hasYearLabel, onSelect}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();

  return (
    <Pressable
      role={onSelect ? 'button' : 'img'}
      aria-label={joinDetails([formatDate(month, 'yearMonth'), t('common.photoCount', {count: photoCount})])}
      disabled={month > toYearMonth(getToday())}
      className="flex-1 items-center rounded-md active:bg-field"
      style={{paddingTop: VALUE_LABEL_HEIGHT + PLOT_HEIGHT + 6}}
      onPress={() => onSelect?.(month)}
    >
      <Text variant="chart">{formatDate(month, 'monthInitial')}</Text>
      {hasYearLabel && (
        <Text variant="chart" className="font-semibold">
          {`’${String(toYear(month)).slice(2)}`}
        </Text>
      )}
    </Pressable>
  );
};
