import {eq} from 'drizzle-orm';
import type {Performer} from '@/contract/models';
import type {Database} from '@/db/Database';
import {getNextTimestamp} from '@/db/entityFields';
import {performers} from '@/db/schema/performers';
import {records} from '@/db/schema/records';
import {tombstones} from '@/db/schema/tombstones';
import type {PerformerService} from '@/services/PerformerService/PerformerService';
import type {SettingsService} from '@/services/SettingsService/SettingsService';
import {compareByCreation, findDuplicateAmong} from './duplicates';

export class DeduplicationService {
  constructor(
    private readonly database: Database,
    private readonly performerService: PerformerService,
    private readonly settingsService: SettingsService,
  ) {}

  /** Also returns `null` when `performerId` was deleted or combined into another performer. */
  findDuplicatePerformer(performerId: string): Performer | null {
    const performer = this.performerService.findPerformer(performerId);
    return performer && findDuplicateAmong(performer, this.performerService.listPerformers());
  }

  /** Moves all records to the performer that was created first, removes the other, and returns the surviving id. */
  async combinePerformers(firstId: string, secondId: string): Promise<string> {
    if (firstId === secondId) {
      throw new Error(`firstId and secondId must differ, received ${firstId} for both`);
    }
    const first = this.performerService.getPerformer(firstId);
    const second = this.performerService.getPerformer(secondId);
    const [survivor, duplicate] = compareByCreation(first, second) < 0 ? [first, second] : [second, first];
    this.replacePerformer(duplicate, survivor);
    if (this.settingsService.getSettings().app.lastPerformerId === duplicate.id) {
      await this.settingsService.updateSettings('app', {lastPerformerId: survivor.id});
    }
    return survivor.id;
  }

  /** The records keep their `updatedAt`: a new one would override an edit from another phone in a merge. */
  private replacePerformer({id, updatedAt, archived}: Performer, survivor: Performer): void {
    const replacementId = survivor.id;
    const deletedAt = getNextTimestamp(updatedAt);
    this.database.transaction((transaction) => {
      transaction.update(records).set({performerId: replacementId}).where(eq(records.performerId, id)).run();
      this.performerService.updatePerformer(replacementId, {archived: archived && survivor.archived});
      transaction.delete(performers).where(eq(performers.id, id)).run();
      transaction.insert(tombstones).values({entityType: 'performer', id, deletedAt, replacementId}).run();
    });
  }
}
