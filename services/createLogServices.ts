import type {Database} from '@/db/Database';
import {CategoryService} from './CategoryService/CategoryService';
import {PerformerService} from './PerformerService/PerformerService';
import {RecordService} from './RecordService/RecordService';
import {StatsService} from './StatsService/StatsService';

export interface LogServices {
  categoryService: CategoryService;
  performerService: PerformerService;
  recordService: RecordService;
  statsService: StatsService;
}

export function createLogServices(database: Database): LogServices {
  const categoryService = new CategoryService(database);
  const performerService = new PerformerService(database);
  return {
    categoryService,
    performerService,
    recordService: new RecordService(database, performerService, categoryService),
    statsService: new StatsService(database),
  };
}
