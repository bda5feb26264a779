export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  removedCount: number;
}

/** The effect of a restore on the phone's non-deleted rows. */
export interface RestoreChanges {
  records: ChangeCounts;
  performers: ChangeCounts;
  categories: ChangeCounts;
}
