import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {PeriodStepper} from '@/components/blocks/PeriodStepper/PeriodStepper';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import type {LocalDate} from '@/contract/fields';
import {useContainer} from '@/hooks/useContainer';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {useLocalQuery} from '@/hooks/useLocalQuery';
import {useSettings} from '@/hooks/useSettings';
import {getCalendarWeeks} from '@/utils/date/calendar';
import {shiftMonth, toYearMonth} from '@/utils/date/yearMonth';
import {CalendarDay} from './CalendarDay';

interface CalendarSheetProps {
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export const CalendarSheet: FC<CalendarSheetProps> = ({selectedDate, today, onSelect, onClose}) => {
  const {t} = useTranslation();
  const {recordService} = useContainer();
  const formatDate = useDateFormatter();
  const [{weekStart}] = useSettings('app');
  const [month, setMonth] = useState(toYearMonth(selectedDate));
  const datesWithRecords = useLocalQuery(['datesWithRecords', month], () => recordService.listDatesWithRecords(month));
  const weeks = getCalendarWeeks(month, weekStart);

  return (
    <Sheet title={t('records.chooseDate')} closeLabel={t('common.cancel')} onClose={onClose}>
      <View className="px-1.5">
        <PeriodStepper
          label={formatDate(month, 'yearMonth')}
          unit="month"
          hasNext={month < toYearMonth(today)}
          onStep={(step) => setMonth(shiftMonth(month, step))}
        />
        <View className="flex-row py-1" aria-hidden>
          {weeks[0]?.map((date) => (
            <Text key={date} variant="overline" maxFontSizeMultiplier={1.5} className="flex-1 text-center">
              {formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </View>
        {/* The height of six weeks keeps the arrows in place from month to month. */}
        <View className="h-[276px]">
          {weeks.map((week) => (
            <View key={week[0]} className="flex-1 flex-row">
              {week.map((date) => (
                <View key={date} className="flex-1">
                  {toYearMonth(date) === month && (
                    <CalendarDay
                      date={date}
                      today={today}
                      isSelected={date === selectedDate}
                      hasRecords={datesWithRecords.includes(date)}
                      onSelect={onSelect}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
      <Button variant="secondary" label={t('records.today')} className="mx-4 mt-2" onPress={() => onSelect(today)} />
    </Sheet>
  );
};
