import type {Category, Entity, Performer, PhotoRecord} from '@/contract/models';
import {hasEqualFields} from '@/services/SnapshotStore/snapshotRows';
import {normalizeName} from '@/utils/text/normalizeName';
import type {SnapshotIndex} from './SnapshotIndex';
import type {ChangeCounts, RestoreChanges} from './types/RestoreChanges';

/** `updated` and `removed` hold the previous version of each row. */
interface TableDiff<T extends Entity> {
  added: T[];
  updated: T[];
  removed: T[];
}

interface SnapshotDiff {
  performers: TableDiff<Performer>;
  categories: TableDiff<Category>;
  records: TableDiff<PhotoRecord>;
}

function diffTable<T extends Entity>(
  previousRows: Map<string, T>,
  nextRows: Map<string, T>,
  isEqual: (previousRow: T, nextRow: T) => boolean,
): TableDiff<T> {
  const added = [...nextRows.values()].filter(({id}) => !previousRows.has(id));
  const updated: T[] = [];
  const removed: T[] = [];
  previousRows.forEach((row, id) => {
    const nextRow = nextRows.get(id);
    if (!nextRow) {
      removed.push(row);
    } else if (!isEqual(row, nextRow)) {
      updated.push(row);
    }
  });
  return {added, updated, removed};
}

function hasEqualContent<T extends Entity>(left: T, right: T): boolean {
  return hasEqualFields({...left, updatedAt: right.updatedAt}, right);
}

/** Finds the differences that the user can see: `updatedAt` is ignored, and a deleted row equals an absent one. */
export function diffSnapshots(previous: SnapshotIndex, next: SnapshotIndex): SnapshotDiff {
  // Deduplication moves a record between two categories with the same name.
  const hasEqualCategory = (left: PhotoRecord, right: PhotoRecord): boolean =>
    left.categoryId === right.categoryId ||
    normalizeName(previous.getCategoryName(left) ?? '') === normalizeName(next.getCategoryName(right) ?? '');
  const isEqualRecord = (left: PhotoRecord, right: PhotoRecord): boolean =>
    hasEqualCategory(left, right) && hasEqualContent({...left, categoryId: right.categoryId}, right);
  return {
    performers: diffTable(previous.performers, next.performers, hasEqualContent),
    categories: diffTable(previous.categories, next.categories, hasEqualContent),
    records: diffTable(previous.records, next.records, isEqualRecord),
  };
}

export function listDifferingRows<T extends Entity>({added, updated, removed}: TableDiff<T>): T[] {
  return added.concat(updated, removed);
}

function countTableChanges({added, updated, removed}: TableDiff<Entity>): ChangeCounts {
  return {addedCount: added.length, updatedCount: updated.length, removedCount: removed.length};
}

export function countChanges({records, performers, categories}: SnapshotDiff): RestoreChanges {
  return {
    records: countTableChanges(records),
    performers: countTableChanges(performers),
    categories: countTableChanges(categories),
  };
}
