import type {ListRenderItem} from '@shopify/flash-list';
import {useMemo, type FC, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {RecordRow} from '@/components/blocks/RecordRow/RecordRow';
import {VirtualList} from '@/components/blocks/VirtualList/VirtualList';
import {useContainer} from '@/hooks/useContainer';
import {useLocalQuery} from '@/hooks/useLocalQuery';
import type {RecordListItem} from '@/types/models/RecordListItem';
import type {YearMonth} from '@/utils/date/yearMonth';
import {groupListItems, type GroupedListItem} from '@/utils/groupListItems';
import {sumBy} from '@/utils/sumBy';
import {RECORD_FORM_KEYBOARD_OFFSET} from '../../RecordForm/RecordForm';
import {DayHeader} from './DayHeader';
import {MonthHeading} from './MonthHeading';

const FormAwareScrollView: FC<ScrollViewProps> = (scrollProps) => (
  <KeyboardAwareScrollView bottomOffset={RECORD_FORM_KEYBOARD_OFFSET} {...scrollProps} />
);

const renderItem: ListRenderItem<GroupedListItem<RecordListItem>> = ({item}) =>
  item.type === 'header' ? (
    <DayHeader date={item.key} photoCount={sumBy(item.rows, (record) => record.count)} />
  ) : (
    <RecordRow {...item.row} titleField="performer" isFirst={item.isFirst} isLast={item.isLast} />
  );

interface MonthRecordListProps extends PropsWithChildren {
  month: YearMonth;
}

/** `children` scroll with the list, above the month's heading. */
export const MonthRecordList: FC<MonthRecordListProps> = ({month, children}) => {
  const {t} = useTranslation();
  const {recordService} = useContainer();
  const records = useLocalQuery(['monthRecords', month], () => recordService.listMonthRecords(month));
  const items = useMemo(() => groupListItems(records, (record) => record.date), [records]);

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderScrollComponent={FormAwareScrollView}
      ListHeaderComponent={
        <>
          {children}
          <MonthHeading month={month} />
        </>
      }
      ListEmptyComponent={
        <EmptyState icon="sparkles" title={t('records.emptyMonth.title')} message={t('records.emptyMonth.message')} />
      }
    />
  );
};
