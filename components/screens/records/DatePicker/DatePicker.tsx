import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import type {LocalDate} from '@/contract/fields';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {useToday} from '@/hooks/useToday';
import {toYear} from '@/utils/date/yearMonth';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import {CalendarSheet} from './components/CalendarSheet';

interface DatePickerProps {
  date: LocalDate;
  isHighlighted?: boolean;
  onChange: (date: LocalDate) => void;
}

export const DatePicker: FC<DatePickerProps> = ({date, isHighlighted = false, onChange}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLabel(): string {
    if (date === today) {
      return t('records.todayWithDate', {date: formatDate(date, 'monthDay')});
    }
    return formatDate(date, toYear(date) === toYear(today) ? 'weekdayMonthDay' : 'yearMonthDay');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('records.selectedDate', {date: getLabel()})}
        className={mergeClasses(
          'min-h-11 flex-row items-center gap-1.5 rounded-full border-2 px-3 active:opacity-60',
          isHighlighted ? 'border-primary bg-primaryMuted' : 'border-card bg-card',
        )}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="calendar-clear-outline" size={18} color="primary" />
        <Text variant="label" maxFontSizeMultiplier={1.25} className={isHighlighted ? 'text-primary' : undefined}>
          {getLabel()}
        </Text>
        <Icon name="chevron-down" size={14} color="textMuted" />
      </Pressable>
      {isSheetOpen && (
        <CalendarSheet
          selectedDate={date}
          today={today}
          onSelect={(selectedDate) => {
            onChange(selectedDate);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
