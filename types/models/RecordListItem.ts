import type {LocalDate} from '@/contract/fields';

/** A record with the performer and category fields that a list row shows. */
export interface RecordListItem {
  id: string;
  date: LocalDate;
  count: number;
  memo: string | null;
  performerName: string;
  performerColor: string;
  categoryName: string | null;
}
