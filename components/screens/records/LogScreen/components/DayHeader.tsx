import {useNavigation} from '@react-navigation/native';
import {memo, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {SubtotalHeader} from '@/components/blocks/SubtotalHeader/SubtotalHeader';
import type {LocalDate} from '@/contract/fields';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {ALL_CATEGORIES} from '@/types/models/CategoryFilter';

interface DayHeaderProps {
  date: LocalDate;
  photoCount: number;
}

export const DayHeader: FC<DayHeaderProps> = memo(function DayHeader({date, photoCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const title = formatDate(date, 'weekdayMonthDay');

  return (
    <SubtotalHeader title={title} photoCount={photoCount}>
      <IconButton
        icon="share-outline"
        size={19}
        label={t('records.shareDay', {date: title})}
        className="-mr-2"
        onPress={() => navigation.navigate('ShareImage', {period: {type: 'day', date}, filter: ALL_CATEGORIES})}
      />
    </SubtotalHeader>
  );
});
