import type {Timestamp} from '@/contract/fields';
import type {SnapshotRows} from '@/services/SnapshotStore/snapshotRows';

/**
 * Returns the timestamp for a change that a merge makes itself. The device clock is not used, so every phone computes
 * the same value and a later edit by the user still wins.
 */
export function incrementTimestamp(timestamp: Timestamp): Timestamp {
  return new Date(Date.parse(timestamp) + 1).toISOString();
}

function indexTimestamps({performers, categories, records, tombstones}: SnapshotRows): Map<string, Timestamp> {
  const timestampsById = new Map(tombstones.map(({id, deletedAt}) => [id, deletedAt]));
  for (const entities of [performers, categories, records]) {
    entities.forEach(({id, updatedAt}) => timestampsById.set(id, updatedAt));
  }
  return timestampsById;
}

/** Returns the ids of the rows and tombstones that only `local` has, or that it changed later than `backup` did. */
export function findNewerLocalIds(local: SnapshotRows, backup: SnapshotRows): Set<string> {
  const backupTimestamps = indexTimestamps(backup);
  const ids = new Set<string>();
  indexTimestamps(local).forEach((localTimestamp, id) => {
    const backupTimestamp = backupTimestamps.get(id);
    if (backupTimestamp === undefined || localTimestamp > backupTimestamp) {
      ids.add(id);
    }
  });
  return ids;
}
