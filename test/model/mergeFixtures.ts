import type {Tombstone} from '@/contract/models';
import {buildCategory, buildPerformer, buildRecord} from '@/test/helpers/fixtures';

// Both are after the timestamps of the default fixtures.
export const EARLIER = '2026-02-01T00:00:00.000Z';
export const LATER = '2026-03-01T00:00:00.000Z';

export const FIVE_RECORD_ROWS = {
  performers: [buildPerformer()],
  categories: [buildCategory()],
  records: [1, 2, 3, 4, 5].map((count) => buildRecord({id: `record-${count}`, count, categoryId: 'live'})),
  tombstones: [],
};

export function buildTombstone(fields: Partial<Tombstone> = {}): Tombstone {
  return {entityType: 'record', id: 'record-1', deletedAt: EARLIER, replacementId: null, ...fields};
}
