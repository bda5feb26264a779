import type {Performer, Tombstone} from '@/contract/models';
import {indexById, subtractRows, type Row, type SnapshotRows} from '@/services/SnapshotStore/snapshotRows';
import {incrementTimestamp} from './timestamps';

/** Maps the id of each row of `parents` to itself, and each id whose `replacementId` chain ends at such a row to it. */
function resolveReplacements(parents: Row[], tombstones: Tombstone[]): Map<string, string> {
  const parentIds = new Set(parents.map(({id}) => id));
  const replacedById = indexById(tombstones.filter(({replacementId}) => replacementId !== null));
  const resolvedIds = new Map<string, string>();
  for (const startId of [...parentIds, ...replacedById.keys()]) {
    // The snapshot schema does not rule out a cyclic chain.
    const visitedIds = new Set<string>();
    let id = startId;
    while (!visitedIds.has(id)) {
      visitedIds.add(id);
      id = replacedById.get(id)?.replacementId ?? id;
    }
    if (parentIds.has(id)) {
      resolvedIds.set(startId, id);
    }
  }
  return resolvedIds;
}

/** Moves each record of a deleted category to the category's replacement, or to no category. */
export function repairCategoryReferences(rows: SnapshotRows): SnapshotRows {
  const resolvedIds = resolveReplacements(rows.categories, rows.tombstones);
  const records = rows.records.map((record) => {
    const categoryId = record.categoryId === null ? null : (resolvedIds.get(record.categoryId) ?? null);
    return categoryId === record.categoryId ? record : {...record, categoryId};
  });
  return {...rows, records};
}

/**
 * Moves each record of a deleted performer to the performer's replacement. Without one, restores the performer from
 * `sourcePerformers`, the non-deleted performers of both sides: the side that has the record also has its performer.
 */
export function repairPerformerReferences(rows: SnapshotRows, sourcePerformers: Performer[]): SnapshotRows {
  const resolvedIds = resolveReplacements(rows.performers, rows.tombstones);
  const records = rows.records.map((record) => {
    const performerId = resolvedIds.get(record.performerId) ?? record.performerId;
    return performerId === record.performerId ? record : {...record, performerId};
  });

  const referencedIds = new Set(records.map((record) => record.performerId));
  const referencedTombstones = indexById(rows.tombstones.filter(({id}) => referencedIds.has(id)));
  const restoredPerformers = sourcePerformers.flatMap((performer) => {
    const tombstone = referencedTombstones.get(performer.id);
    return tombstone ? {...performer, updatedAt: incrementTimestamp(tombstone.deletedAt)} : [];
  });
  return {
    ...rows,
    performers: rows.performers.concat(restoredPerformers),
    records,
    tombstones: subtractRows(rows.tombstones, restoredPerformers),
  };
}
