import {useNavigation} from '@react-navigation/native';
import {memo, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSegment} from '@/components/blocks/CardSegment/CardSegment';
import {ColorDot} from '@/components/blocks/ColorDot/ColorDot';
import {CountText} from '@/components/blocks/CountText/CountText';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import type {RecordListItem} from '@/types/models/RecordListItem';
import {joinDetails} from '@/utils/text/joinDetails';

import {hideToast} from '@/utils/toast';

interface RecordRowProps extends RecordListItem {
  titleField: 'performer' | 'date';
  isFirst: boolean;
  isLast: boolean;
}

/** The props are primitives, so a refreshed list re-renders only the rows that changed. */
export const RecordRow: FC<RecordRowProps> = memo(function RecordRow({titleField, isFirst, isLast, ...record}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const title = titleField === 'performer' ? record.performerName : formatDate(record.date, 'weekdayMonthDay');
  const details = joinDetails([record.categoryName, record.memo]);

  function openRecord(): void {
    // Undo on a visible toast would delete the record while it is being edited.
    hideToast();
    navigation.navigate('RecordEdit', {recordId: record.id});
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={title}
        subtitle={details}
        leading={titleField === 'performer' && <ColorDot color={record.performerColor} />}
        trailing={<CountText count={record.count} />}
        aria-label={joinDetails([title, t('common.photoCount', {count: record.count}), details])}
        onPress={openRecord}
      />
    </CardSegment>
  );
});
