import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {RecordRow} from '@/components/blocks/RecordRow/RecordRow';
import {Screen} from '@/components/blocks/Screen/Screen';
import {StackHeader} from '@/components/blocks/StackHeader/StackHeader';
import {SubtotalHeader} from '@/components/blocks/SubtotalHeader/SubtotalHeader';
import {VirtualList} from '@/components/blocks/VirtualList/VirtualList';
import {useCategoryFilter} from '@/hooks/useCategoryFilter';
import {useContainer} from '@/hooks/useContainer';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {useLocalQuery} from '@/hooks/useLocalQuery';
import {useStackContentStyle} from '@/hooks/useStackContentStyle';
import {useToday} from '@/hooks/useToday';
import type {StackScreenProps} from '@/routes/types/paramLists';
import {ALL_CATEGORIES} from '@/types/models/CategoryFilter';
import {toYearMonth} from '@/utils/date/yearMonth';
import {groupListItems} from '@/utils/groupListItems';
import {PerformerFigures} from './components/PerformerFigures';
import {PerformerProfile} from './components/PerformerProfile';

const PAGE_SIZE = 100;
const NAME_BOTTOM_OFFSET = 64;

export const PerformerDetailScreen: FC<StackScreenProps<'PerformerDetail'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const {performerService, recordService, statsService} = useContainer();
  const formatDate = useDateFormatter();
  const contentStyle = useStackContentStyle();
  const today = useToday();
  const {performerId} = route.params;
  const {filter, filterName} = useCategoryFilter(route.params.filter);
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const performer = useLocalQuery(['performer', performerId], () => performerService.findPerformer(performerId));
  const stats = useLocalQuery(['performerStats', performerId, filter, today], () =>
    statsService.getPerformerStats(performerId, filter, today),
  );
  const records = useLocalQuery(['performerRecords', performerId, filter, limit], () =>
    recordService.listPerformerRecords(performerId, filter, limit),
  );

  // The screen renders once more while it closes after the performer's deletion.
  if (!performer) {
    return <Screen />;
  }
  return (
    <Screen>
      <StackHeader title={isNameScrolledOut ? performer.name : undefined}>
        <Button
          variant="text"
          label={t('performers.edit')}
          onPress={() => navigation.navigate('PerformerEdit', {performerId})}
        />
      </StackHeader>
      <VirtualList
        data={groupListItems(records, (record) => toYearMonth(record.date))}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={contentStyle}
        onScroll={({nativeEvent}) => setIsNameScrolledOut(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET)}
        onEndReached={() => records.length === limit && setLimit(limit * 2)}
        ListHeaderComponent={
          <>
            <PerformerProfile
              performer={performer}
              firstDate={stats.firstDate}
              filterName={filterName}
              onRemoveFilter={() => navigation.setParams({filter: ALL_CATEGORIES})}
            />
            {records.length > 0 && <PerformerFigures stats={stats} color={performer.color} today={today} />}
          </>
        }
        renderItem={({item}) =>
          item.type === 'header' ? (
            <SubtotalHeader
              title={formatDate(item.key, 'yearMonth')}
              photoCount={stats.monthBuckets.find((bucket) => bucket.key === item.key)?.photoCount ?? 0}
            />
          ) : (
            <RecordRow {...item.row} titleField="date" isFirst={item.isFirst} isLast={item.isLast} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="sparkles"
            title={t('stats.detail.empty.title')}
            message={t(filterName === null ? 'stats.detail.empty.message' : 'stats.detail.empty.filteredMessage', {
              name: performer.name,
            })}
          />
        }
      />
    </Screen>
  );
};
