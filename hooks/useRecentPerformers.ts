import type {Performer} from '@/contract/models';
import {useContainer} from './useContainer';
import {useLocalQuery} from './useLocalQuery';

/** Returns every performer, archived ones included, the most recently used first. */
export function useRecentPerformers(): Performer[] {
  const {performerService} = useContainer();
  return useLocalQuery(['recentPerformers'], () => performerService.listPerformersByRecentUse());
}
