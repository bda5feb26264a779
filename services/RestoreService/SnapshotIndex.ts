import type {Category, Performer, PhotoRecord} from '@/contract/models';
import {convertDeletedRows, indexById, type SnapshotRows} from '@/services/SnapshotStore/snapshotRows';
import type {RecordVersion} from './types/RecordDifference';

/** Looks up the non-deleted rows of a snapshot by id. */
export class SnapshotIndex {
  readonly performers: Map<string, Performer>;
  readonly categories: Map<string, Category>;
  readonly records: Map<string, PhotoRecord>;
  private readonly deletedIds: Set<string>;

  constructor(rows: SnapshotRows) {
    const {performers, categories, records, tombstones} = convertDeletedRows(rows);
    this.performers = indexById(performers);
    this.categories = indexById(categories);
    this.records = indexById(records);
    this.deletedIds = new Set(tombstones.map(({id}) => id));
  }

  getRecordVersion(id: string): RecordVersion {
    const record = this.records.get(id);
    if (!record) {
      return {state: this.deletedIds.has(id) ? 'deleted' : 'absent'};
    }
    const performer = this.performers.get(record.performerId);
    if (!performer) {
      throw new Error(`performerId ${record.performerId} of record ${id} does not reference a non-deleted performer`);
    }
    const {date, count, memo} = record;
    const categoryName = this.getCategoryName(record);
    return {
      state: 'present',
      record: {id, date, count, memo, performerName: performer.name, performerColor: performer.color, categoryName},
    };
  }

  getCategoryName({categoryId}: PhotoRecord): string | null {
    return categoryId === null ? null : (this.categories.get(categoryId)?.name ?? null);
  }
}
