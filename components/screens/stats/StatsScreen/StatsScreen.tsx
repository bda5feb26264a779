import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {CardSegment} from '@/components/blocks/CardSegment/CardSegment';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Screen} from '@/components/blocks/Screen/Screen';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {VirtualList} from '@/components/blocks/VirtualList/VirtualList';
import {useCategoryFilter} from '@/hooks/useCategoryFilter';
import {usePeriodStats} from '@/hooks/usePeriodStats';
import {useToday} from '@/hooks/useToday';
import type {TabScreenProps} from '@/routes/types/paramLists';
import type {StatsPeriod} from '@/types/models/Period';
import {toYearMonth} from '@/utils/date/yearMonth';
import {CategoryFilterChips} from './components/CategoryFilterChips';
import {PeriodControls} from './components/PeriodControls';
import {RankingRow} from './components/RankingRow';
import {ShareDonut} from './components/ShareDonut';
import {ShareSuggestion} from './components/ShareSuggestion';
import {TotalsCard} from './components/TotalsCard';

export const StatsScreen: FC<TabScreenProps<'Stats'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const today = useToday();
  const period = route.params?.period ?? {type: 'month', month: toYearMonth(today)};
  const {filter} = useCategoryFilter(route.params?.filter);
  const stats = usePeriodStats(period, filter, period.type === 'month' ? 'day' : 'month');
  const isShareSuggested = period.type === 'month' && period.month === route.params?.suggestedMonth;

  const selectPeriod = (nextPeriod: StatsPeriod): void => navigation.setParams({period: nextPeriod});
  const openBuilder = (): void => navigation.navigate('ShareImage', {period, filter});

  return (
    <Screen>
      <TabHeader title={t('stats.title')}>
        <Button variant="pill" icon="share-outline" label={t('stats.share')} onPress={openBuilder} />
      </TabHeader>
      <VirtualList
        data={stats.ranking}
        keyExtractor={(entry) => entry.performerId}
        ListHeaderComponent={
          <View>
            {isShareSuggested && (
              <ShareSuggestion
                month={period.month}
                onOpen={openBuilder}
                onDismiss={() => navigation.setParams({suggestedMonth: undefined})}
              />
            )}
            <PeriodControls period={period} recordRange={stats.recordRange} today={today} onChange={selectPeriod} />
            <CategoryFilterChips
              filter={filter}
              onChange={(nextFilter) => navigation.setParams({filter: nextFilter})}
            />
            {stats.photoCount > 0 && (
              <View className="gap-3">
                <TotalsCard
                  period={period}
                  filter={filter}
                  stats={stats}
                  onSelectMonth={(month) => selectPeriod({type: 'month', month})}
                />
                <ShareDonut ranking={stats.ranking} />
              </View>
            )}
          </View>
        }
        renderItem={({item: entry, index}) => (
          <CardSegment isFirst={false} isLast={index === stats.ranking.length - 1}>
            <RankingRow
              entry={entry}
              maxCount={stats.ranking[0]?.photoCount ?? entry.photoCount}
              onPress={() => navigation.navigate('PerformerDetail', {performerId: entry.performerId, filter})}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <View className="pt-6">
            <EmptyState
              icon="stats-chart"
              printWidth={76}
              title={t('stats.empty.title')}
              message={t(filter.type === 'all' ? 'stats.empty.message' : 'stats.empty.filteredMessage')}
            />
          </View>
        }
      />
    </Screen>
  );
};
