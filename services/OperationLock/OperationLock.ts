import {Mutex} from 'async-mutex';
import type {BackupState, BackupStateStore} from '@/services/BackupStateStore/BackupStateStore';
import {getFailureReason} from './getFailureReason';

export type BackupOperation = BackupState['operation'];

/** Runs backup, restore, sign-in, sign-out, account deletion and data reset one at a time, in call order. */
export class OperationLock {
  private readonly mutex = new Mutex();

  constructor(private readonly stateStore: BackupStateStore) {}

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(task);
  }

  /** Like `runExclusive`, and also stores the status of `operation` and the reason of its failure. */
  runWithStatus<Result>(operation: BackupOperation, task: () => Promise<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      this.stateStore.updateState({status: 'running', operation, lastError: null});
      try {
        const result = await task();
        this.stateStore.updateState({status: 'idle'});
        return result;
      } catch (error) {
        this.stateStore.updateState({status: 'failed', lastError: getFailureReason(error)});
        throw error;
      }
    });
  }
}
