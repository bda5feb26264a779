import type {BucketUnit, PeriodStats} from '@/services/StatsService/types';
import type {CategoryFilter} from '@/types/models/CategoryFilter';
import type {Period} from '@/types/models/Period';
import {useContainer} from './useContainer';
import {useLocalQuery} from './useLocalQuery';

export function usePeriodStats(period: Period, filter: CategoryFilter, bucketUnit: BucketUnit): PeriodStats {
  const {statsService} = useContainer();
  return useLocalQuery(['periodStats', period, filter, bucketUnit], () =>
    statsService.getPeriodStats(period, filter, bucketUnit),
  );
}
