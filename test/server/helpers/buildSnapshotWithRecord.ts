import type {PhotoRecord} from '@/contract/models';
import {buildPerformer, buildRecord, buildSnapshot} from '@/test/helpers/fixtures';

export function buildSnapshotWithRecord(recordFields: Partial<PhotoRecord> = {}) {
  return buildSnapshot({performers: [buildPerformer()], records: [buildRecord(recordFields)]});
}
