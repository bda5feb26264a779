import type {LocalDate} from '@/contract/fields';
import type {RecordListItem} from '@/types/models/RecordListItem';

export type RecordVersion = {state: 'present'; record: RecordListItem} | {state: 'deleted' | 'absent'};

/** A record that is present on at least one side and is not the same on the other. */
export interface RecordDifference {
  id: string;
  /** The date of the local version if it is present, otherwise that of the backup's version. */
  date: LocalDate;
  local: RecordVersion;
  backup: RecordVersion;
  /** Replace always keeps the backup's version. */
  sideKeptByMerge: 'local' | 'backup';
}
