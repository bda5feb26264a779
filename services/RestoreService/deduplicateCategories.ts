import type {Tombstone} from '@/contract/models';
import {compareByCreation} from '@/services/DeduplicationService/duplicates';
import {subtractRows, type SnapshotRows} from '@/services/SnapshotStore/snapshotRows';
import {normalizeName} from '@/utils/text/normalizeName';
import {incrementTimestamp} from './timestamps';

/** Keeps the first category of each normalized name. `repairCategoryReferences` then reassigns the records. */
export function deduplicateCategories(rows: SnapshotRows): SnapshotRows {
  const survivorIdsByName = new Map<string, string>();
  const duplicates: Tombstone[] = [];
  for (const {id, name, updatedAt} of [...rows.categories].sort(compareByCreation)) {
    const replacementId = survivorIdsByName.get(normalizeName(name));
    if (replacementId === undefined) {
      survivorIdsByName.set(normalizeName(name), id);
    } else {
      duplicates.push({entityType: 'category', id, deletedAt: incrementTimestamp(updatedAt), replacementId});
    }
  }
  return {
    ...rows,
    categories: subtractRows(rows.categories, duplicates),
    tombstones: rows.tombstones.concat(duplicates),
  };
}
