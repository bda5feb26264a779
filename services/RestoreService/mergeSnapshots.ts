import {convertDeletedRows, type Row, type SnapshotRows} from '@/services/SnapshotStore/snapshotRows';
import {deduplicateCategories} from './deduplicateCategories';
import {repairCategoryReferences, repairPerformerReferences} from './repairReferences';
import {findNewerLocalIds} from './timestamps';

function selectLatestRows(local: SnapshotRows, backup: SnapshotRows): SnapshotRows {
  const newerLocalIds = findNewerLocalIds(local, backup);
  const selectRows = <T extends Row>(localRows: T[], backupRows: T[]): T[] => [
    ...backupRows.filter((row) => !newerLocalIds.has(row.id)),
    ...localRows.filter((row) => newerLocalIds.has(row.id)),
  ];
  return {
    performers: selectRows(local.performers, backup.performers),
    categories: selectRows(local.categories, backup.categories),
    records: selectRows(local.records, backup.records),
    tombstones: selectRows(local.tombstones, backup.tombstones),
  };
}

/**
 * Returns the rows after a Merge: for each id the later change, or the backup's on a tie. In the result each deleted
 * row is a tombstone, category names are unique, and records reference only existing rows.
 */
export function mergeSnapshots(localRows: SnapshotRows, backupRows: SnapshotRows): SnapshotRows {
  const local = convertDeletedRows(localRows);
  const backup = convertDeletedRows(backupRows);
  const rows = repairCategoryReferences(deduplicateCategories(selectLatestRows(local, backup)));
  return repairPerformerReferences(rows, [...local.performers, ...backup.performers]);
}

/** Returns the rows after a Replace. The snapshot schema accepts a dangling `categoryId`, but SQLite does not. */
export function adoptSnapshot(backupRows: SnapshotRows): SnapshotRows {
  return repairCategoryReferences(convertDeletedRows(backupRows));
}
