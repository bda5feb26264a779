import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PeriodStepper} from '@/components/blocks/PeriodStepper/PeriodStepper';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {Text} from '@/components/blocks/Text/Text';
import type {LocalDate} from '@/contract/fields';
import {usePeriodLabel} from '@/hooks/usePeriodLabel';
import type {StatsPeriod} from '@/types/models/Period';
import {convertPeriod, getPeriodRange, shiftPeriod} from '@/utils/date/period';
import type {DateRange} from '@/utils/date/yearMonth';

const PERIOD_TYPES = ['month', 'year', 'allTime'] as const;

interface PeriodControlsProps {
  period: StatsPeriod;
  recordRange: DateRange | null;
  today: LocalDate;
  onChange: (period: StatsPeriod) => void;
}

export const PeriodControls: FC<PeriodControlsProps> = ({period, recordRange, today, onChange}) => {
  const {t} = useTranslation();
  const label = usePeriodLabel(period, recordRange);

  return (
    <View className="gap-0.5">
      <SegmentedControl
        label={t('stats.periodLabel')}
        options={PERIOD_TYPES}
        value={period.type}
        getOptionLabel={(type) => t(`stats.period.${type}`)}
        onChange={(type) => onChange(convertPeriod(period, type, today))}
      />
      {period.type === 'allTime' ? (
        <View className="min-h-11 justify-center">
          <Text variant="label" className="text-center">
            {label}
          </Text>
        </View>
      ) : (
        <PeriodStepper
          label={label}
          unit={period.type}
          hasNext={getPeriodRange(period).end < today}
          onStep={(step) => onChange(shiftPeriod(period, step))}
        />
      )}
    </View>
  );
};
