import type {SnapshotRows} from '@/services/SnapshotStore/snapshotRows';
import {normalizeName} from '@/utils/text/normalizeName';
import {indexVersions, type ChangeLog, type RowVersion} from './ChangeLog';

// A cascade can change performerId, categoryId and sortOrder without creating a version.
const CONTENT_FIELDS = ['createdAt', 'name', 'group', 'color', 'archived', 'date', 'count', 'memo'] as const;

function assertInvariant(condition: boolean, message: string, details: unknown) {
  if (!condition) {
    throw new Error(`${message}: ${JSON.stringify(details, null, 2)}`);
  }
}

function hasEqualContent(actual: RowVersion, expected: RowVersion) {
  return CONTENT_FIELDS.every((field) => actual.row?.[field] === expected.row?.[field]);
}

/** A reference may move to a replacement of its row, or become `null` once that row was deleted. */
function isAllowedReference(log: ChangeLog, actualId?: string | null, expectedId?: string | null) {
  if (!expectedId) {
    return !actualId;
  }
  const allowedIds = log.listReplacementIds(expectedId);
  if (actualId) {
    return allowedIds.includes(actualId);
  }
  return allowedIds.some((id) => log.listVersions(id).some(({row, replacementId}) => !row && !replacementId));
}

function matchesVersion(log: ChangeLog, actual: RowVersion | undefined, expected: RowVersion) {
  if (actual === undefined) {
    return expected.row === null;
  }
  return (
    actual.timestamp === expected.timestamp &&
    actual.replacementId === expected.replacementId &&
    hasEqualContent(actual, expected) &&
    isAllowedReference(log, actual.row?.performerId, expected.row?.performerId) &&
    isAllowedReference(log, actual.row?.categoryId, expected.row?.categoryId)
  );
}

function isLatestVersion(log: ChangeLog, id: string, actual: RowVersion | undefined) {
  return log.listLatestVersions(id).some((expected) => matchesVersion(log, actual, expected));
}

function isRestoredPerformer(log: ChangeLog, actual: RowVersion, rows: SnapshotRows) {
  return (
    rows.records.some((record) => record.performerId === actual.id) &&
    log.listLatestVersions(actual.id).some(({row, timestamp}) => row === null && timestamp < actual.timestamp) &&
    log.listVersions(actual.id).some((version) => hasEqualContent(actual, version))
  );
}

function isDeduplicatedCategory(log: ChangeLog, actual: RowVersion, rows: SnapshotRows) {
  const survivor = rows.categories.find((category) => category.id === actual.replacementId);
  const names = log.listLatestVersions(actual.id).flatMap(({row}) => row?.name ?? []);
  return survivor !== undefined && names.map(normalizeName).includes(normalizeName(survivor.name));
}

/** Adds to `log` the only changes that a merge may make itself: restoring a performer and deduplicating a category. */
export function addMergeChanges(log: ChangeLog, rows: SnapshotRows) {
  const unknownVersions = [...indexVersions(rows).values()].filter(
    (actual) => !isLatestVersion(log, actual.id, actual),
  );
  unknownVersions
    .filter((actual) => isRestoredPerformer(log, actual, rows) || isDeduplicatedCategory(log, actual, rows))
    .forEach((actual) => log.addChange(actual));
}

/** Fails on a lost row, a lost edit and a returned deletion. Of two concurrent changes to a row, either may win. */
export function assertLatestVersions(log: ChangeLog, rows: SnapshotRows) {
  const versions = indexVersions(rows);
  for (const id of new Set([...log.listIds(), ...versions.keys()])) {
    const actual = versions.get(id);
    const details = {actual: actual ?? null, expected: log.listLatestVersions(id)};
    assertInvariant(isLatestVersion(log, id, actual), 'row must equal one of its latest versions', details);
  }
}

export function assertNoOrphans({performers, categories, records}: SnapshotRows) {
  const parentIds = new Set([...performers, ...categories].filter((row) => !row.deletedAt).map((row) => row.id));
  for (const record of records.filter((row) => !row.deletedAt)) {
    const hasParents = parentIds.has(record.performerId) && (!record.categoryId || parentIds.has(record.categoryId));
    assertInvariant(hasParents, 'record must reference non-deleted rows', record);
  }
}

export function assertBackedUp(accountLog: ChangeLog, rows: SnapshotRows) {
  for (const actual of indexVersions(rows).values()) {
    const isBackedUp = accountLog
      .listVersions(actual.id)
      .some((version) => matchesVersion(accountLog, actual, version));
    assertInvariant(isBackedUp, 'status is upToDate, but this version was never uploaded', actual);
  }
}
