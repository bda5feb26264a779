import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import type {LocalDate} from '@/contract/fields';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {toDayOfMonth} from '@/utils/date/localDate';
import {playSelectionHaptic} from '@/utils/haptics';
import {joinDetails} from '@/utils/text/joinDetails';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  isSelected: boolean;
  hasRecords: boolean;
  onSelect: (date: LocalDate) => void;
}

export const CalendarDay: FC<CalendarDayProps> = ({date, today, isSelected, hasRecords, onSelect}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();
  const isToday = date === today;
  const isFuture = date > today;

  return (
    <Pressable
      role="button"
      aria-label={joinDetails([formatDate(date, 'fullDate'), hasRecords && t('records.hasRecords')])}
      aria-selected={isSelected}
      disabled={isFuture}
      className={mergeClasses('flex-1 items-center justify-center active:opacity-50', isFuture && 'opacity-30')}
      onPress={() => {
        playSelectionHaptic();
        onSelect(date);
      }}
    >
      <View
        className={mergeClasses(
          'h-11 w-11 items-center justify-center rounded-full bg-card',
          isToday && 'bg-primaryMuted',
          isSelected && 'bg-primary',
        )}
      >
        <Text
          variant={isToday || isSelected || hasRecords ? 'label' : 'body'}
          maxFontSizeMultiplier={1.25}
          className={mergeClasses(isToday && 'text-primary', isSelected && 'text-onPrimary')}
        >
          {toDayOfMonth(date)}
        </Text>
        {hasRecords && (
          <View
            className={mergeClasses(
              'absolute bottom-[5px] h-[5px] w-[5px] rounded-full bg-primary',
              isSelected && 'bg-onPrimary',
            )}
          />
        )}
      </View>
    </Pressable>
  );
};
