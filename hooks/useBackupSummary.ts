import {use, useCallback, useSyncExternalStore} from 'react';
import type {BackupSummary} from '@/services/BackupService/types/BackupSummary';
import {useContainer} from './useContainer';
import {DataVersionContext} from './useLocalQuery';
import {useSettings} from './useSettings';

export function useBackupSummary(): BackupSummary {
  const {backupService} = useContainer();
  // The summary also depends on the rows and the app settings. These subscriptions re-read it when they change.
  use(DataVersionContext);
  useSettings('app');
  const subscribe = useCallback((listener: () => void) => backupService.addChangeListener(listener), [backupService]);
  return useSyncExternalStore(subscribe, () => backupService.getSummary());
}
