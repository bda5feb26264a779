import type {PhotoRecord} from '@/contract/models';
import {indexById, type SnapshotRows} from '@/services/SnapshotStore/snapshotRows';
import {countChanges, diffSnapshots, listDifferingRows} from './diffSnapshots';
import {adoptSnapshot, mergeSnapshots} from './mergeSnapshots';
import {SnapshotIndex} from './SnapshotIndex';
import {findNewerLocalIds} from './timestamps';
import type {RecordDifference} from './types/RecordDifference';
import type {RestoreComparison} from './types/RestorePreview';

function compareByDateDescending(left: PhotoRecord, right: PhotoRecord): number {
  if (left.date === right.date) {
    return 0;
  }
  return left.date > right.date ? -1 : 1;
}

/** Computes what Merge and Replace would each do to `localRows`. */
export function compareRestoreModes(localRows: SnapshotRows, backupRows: SnapshotRows): RestoreComparison {
  const local = new SnapshotIndex(localRows);
  const backup = new SnapshotIndex(adoptSnapshot(backupRows));
  const replaceDiff = diffSnapshots(local, backup);
  const mergeDiff = diffSnapshots(local, new SnapshotIndex(mergeSnapshots(localRows, backupRows)));
  const newerLocalIds = findNewerLocalIds(localRows, backupRows);
  const recordsChangedByMerge = indexById(listDifferingRows(mergeDiff.records));

  const differences = listDifferingRows(replaceDiff.records)
    .sort(compareByDateDescending)
    .map(({id, date}): RecordDifference => ({
      id,
      date,
      local: local.getRecordVersion(id),
      backup: backup.getRecordVersion(id),
      // A local cascade, such as a category deletion, survives a merge although the record is not newer.
      sideKeptByMerge: newerLocalIds.has(id) || !recordsChangedByMerge.has(id) ? 'local' : 'backup',
    }));
  const localRecordChanges = differences.filter((difference) => difference.sideKeptByMerge === 'local');
  const differingParents = [...listDifferingRows(replaceDiff.performers), ...listDifferingRows(replaceDiff.categories)];
  const localParentChanges = differingParents.filter(({id}) => newerLocalIds.has(id));

  return {
    recordCount: backup.records.size,
    performerCount: backup.performers.size,
    merge: countChanges(mergeDiff),
    replace: countChanges(replaceDiff),
    keptLocalRecordCount: localRecordChanges.filter((difference) => difference.local.state === 'present').length,
    discardedChangeCount: localRecordChanges.length + localParentChanges.length,
    differences,
  };
}
