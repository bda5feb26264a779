import type {Entity, Tombstone} from '@/contract/models';
import type {Snapshot} from '@/contract/snapshot';

const TABLE_NAMES = ['performers', 'categories', 'records', 'tombstones'] as const;

/** The part of a snapshot that SQLite stores. */
export type SnapshotRows = Pick<Snapshot, (typeof TABLE_NAMES)[number]>;

export interface Row {
  id: string;
}

export function indexById<T extends Row>(rows: T[]): Map<string, T> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Compares two objects that have the same keys and primitive values. */
export function hasEqualFields<T extends object>(left: T, right: T): boolean {
  for (const key in left) {
    if (left[key] !== right[key]) {
      return false;
    }
  }
  return true;
}

/** Returns the rows of `rows` whose id does not occur in `otherRows`. */
export function subtractRows<T extends Row>(rows: T[], otherRows: Row[]): T[] {
  const otherIds = new Set(otherRows.map((row) => row.id));
  return rows.filter((row) => !otherIds.has(row.id));
}

/** Returns the rows of `nextRows` that `previousRows` lacks or holds with other values. */
export function findChangedRows<T extends Row>(previousRows: T[], nextRows: T[]): T[] {
  const previousById = indexById(previousRows);
  return nextRows.filter((row) => {
    const previous = previousById.get(row.id);
    return previous === undefined || !hasEqualFields(previous, row);
  });
}

export function hasEqualRows(left: SnapshotRows, right: SnapshotRows): boolean {
  return TABLE_NAMES.every(
    (name) => left[name].length === right[name].length && findChangedRows<Row>(left[name], right[name]).length === 0,
  );
}

function createTombstones(entityType: Tombstone['entityType'], entities: Entity[]): Tombstone[] {
  return entities.flatMap(({id, deletedAt}) =>
    deletedAt === null ? [] : {entityType, id, deletedAt, replacementId: null},
  );
}

/** Replaces each soft-deleted row with a tombstone. */
export function convertDeletedRows({performers, categories, records, tombstones}: SnapshotRows): SnapshotRows {
  const isNotDeleted = (entity: Entity): boolean => entity.deletedAt === null;
  return {
    performers: performers.filter(isNotDeleted),
    categories: categories.filter(isNotDeleted),
    records: records.filter(isNotDeleted),
    tombstones: tombstones.concat(
      createTombstones('performer', performers),
      createTombstones('category', categories),
      createTombstones('record', records),
    ),
  };
}
