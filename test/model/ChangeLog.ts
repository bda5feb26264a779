import type {Category, Performer, PhotoRecord} from '@/contract/models';
import type {SnapshotRows} from '@/services/SnapshotStore/snapshotRows';

/** The state of one row after one change. */
export interface RowVersion {
  id: string;
  timestamp: string;
  /** `null` for a deletion. */
  row: Partial<Performer & Category & PhotoRecord> | null;
  replacementId: string | null;
}

export function indexVersions({performers, categories, records, tombstones}: SnapshotRows) {
  const versions = new Map<string, RowVersion>();
  for (const row of [...performers, ...categories, ...records]) {
    const {id, updatedAt, deletedAt} = row;
    versions.set(id, {id, timestamp: updatedAt, row: deletedAt === null ? row : null, replacementId: null});
  }
  for (const {id, deletedAt, replacementId} of tombstones) {
    versions.set(id, {id, timestamp: deletedAt, row: null, replacementId});
  }
  return versions;
}

/**
 * The changes that have reached one phone or one account. It orders them by causality alone, so it is independent of
 * clocks, revisions and tombstones, and it never forgets a change.
 */
export class ChangeLog {
  private readonly versionsById = new Map<string, Set<RowVersion>>();
  private readonly supersededVersions = new Set<RowVersion>();

  /** Adds a change that supersedes every version of its row in this log. */
  addChange(version: RowVersion) {
    this.listVersions(version.id).forEach((previous) => this.supersededVersions.add(previous));
    this.addVersion(version);
  }

  addLog(other: ChangeLog) {
    other.versionsById.forEach((versions) => versions.forEach((version) => this.addVersion(version)));
    other.supersededVersions.forEach((version) => this.supersededVersions.add(version));
    return this;
  }

  copyLog() {
    return new ChangeLog().addLog(this);
  }

  listIds() {
    return [...this.versionsById.keys()];
  }

  listVersions(id: string) {
    return [...(this.versionsById.get(id) ?? [])];
  }

  /** Returns more than one version after concurrent changes to row `id`. */
  listLatestVersions(id: string) {
    return this.listVersions(id).filter((version) => !this.supersededVersions.has(version));
  }

  /** Returns `id` and every id that deduplication replaced it with, directly or transitively. */
  listReplacementIds(id: string): string[] {
    const replacementIds = this.listVersions(id).flatMap((version) => version.replacementId ?? []);
    return [id, ...replacementIds.flatMap((replacementId) => this.listReplacementIds(replacementId))];
  }

  private addVersion(version: RowVersion) {
    this.versionsById.set(version.id, (this.versionsById.get(version.id) ?? new Set<RowVersion>()).add(version));
  }
}
