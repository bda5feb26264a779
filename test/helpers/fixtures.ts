import type {Category, Performer, PhotoRecord} from '@/contract/models';
import type {Snapshot} from '@/contract/snapshot';

const TIMESTAMPS = {createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z', deletedAt: null};

export function buildPerformer(fields: Partial<Performer> = {}): Performer {
  return {
    ...TIMESTAMPS,
    id: 'mika',
    name: 'Mika',
    group: null,
    color: '#FF6FA5',
    sortOrder: 1,
    archived: false,
    ...fields,
  };
}

export function buildCategory(fields: Partial<Category> = {}): Category {
  return {...TIMESTAMPS, id: 'live', name: 'Live', sortOrder: 1, ...fields};
}

export function buildRecord(fields: Partial<PhotoRecord> = {}): PhotoRecord {
  return {
    ...TIMESTAMPS,
    id: 'record-1',
    date: '2026-01-01',
    performerId: 'mika',
    count: 1,
    categoryId: null,
    memo: null,
    ...fields,
  };
}

export function buildSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  return {
    formatVersion: 1,
    performers: [],
    categories: [],
    records: [],
    tombstones: [],
    settings: {weekStart: 'sun', lastPerformerId: null},
    ...fields,
  };
}
