import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Screen} from '@/components/blocks/Screen/Screen';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {useCategoryFilter} from '@/hooks/useCategoryFilter';
import {usePeriodStats} from '@/hooks/usePeriodStats';
import {useToday} from '@/hooks/useToday';
import type {TabScreenProps} from '@/routes/types/paramLists';
import type {StatsPeriod} from '@/types/models/Period';
import {toYearMonth} from '@/utils/date/yearMonth';
import {CategoryFilterChips} from './components/CategoryFilterChips';
import {PerformerDonut} from './components/PerformerDonut';
import {PeriodControls} from './components/PeriodControls';
import {RankingList} from './components/RankingList';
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
      <RankingList
        ranking={stats.ranking}
        onSelect={(performerId) => navigation.navigate('PerformerDetail', {performerId, filter})}
      >
        {isShareSuggested && (
          <ShareSuggestion
            month={period.month}
            onOpen={openBuilder}
            onDismiss={() => navigation.setParams({suggestedMonth: undefined})}
          />
        )}
        <PeriodControls period={period} recordRange={stats.recordRange} today={today} onChange={selectPeriod} />
        <CategoryFilterChips filter={filter} onChange={(nextFilter) => navigation.setParams({filter: nextFilter})} />
        {stats.photoCount === 0 ? (
          <EmptyState
            icon="stats-chart"
            printWidth={76}
            title={t('stats.empty.title')}
            message={t(filter.type === 'all' ? 'stats.empty.message' : 'stats.empty.filteredMessage')}
          />
        ) : (
          <View className="gap-3">
            <TotalsCard
              period={period}
              filter={filter}
              stats={stats}
              onSelectMonth={(month) => selectPeriod({type: 'month', month})}
            />
            <PerformerDonut ranking={stats.ranking} />
          </View>
        )}
      </RankingList>
    </Screen>
  );
};
