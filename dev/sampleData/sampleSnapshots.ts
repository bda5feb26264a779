import {MAX_MEMO_LENGTH, MAX_PHOTO_COUNT} from '@/contract/limits';
import type {Performer} from '@/contract/models';
import type {Snapshot} from '@/contract/snapshot';
import {generateSnapshot} from './generateSnapshot';

const EXTREME_PERFORMERS: Partial<Performer>[] = [
  {
    name: 'Wilhelmina Montgomery-Featherstonehaugh!',
    group: 'The Wonderful Midnight Marmalade Company',
    color: '#FFFFFF',
  },
  {name: 'とても長い名前の推し'.repeat(4), group: '銀河系最強の少女楽団'.repeat(4), color: '#26232A'},
  {name: '👩‍🎤'.repeat(40), group: '{{count}}'},
  {name: 'Mika', group: '22%'},
  {name: 'Mika', group: "O'Hara"},
];
const EXTREME_CATEGORY_NAME = 'リリース記念イベント'.repeat(2);
const EXTREME_MEMO = 'A memo of full length. '.repeat(9).slice(0, MAX_MEMO_LENGTH);

/** 21 months of an active fan. */
export function createTypicalSnapshot(lastDay = new Date()): Snapshot {
  return generateSnapshot({recordCount: 572, dayCount: 640, lastDay, seed: 735});
}

/** 11 years, texts of the maximum length, namesakes, white and black performers, and five-digit totals. */
export function createExtremeSnapshot(lastDay = new Date()): Snapshot {
  const snapshot = generateSnapshot({recordCount: 10_000, dayCount: 4000, lastDay, seed: 12});
  const recentIds = new Set(snapshot.records.slice(-14).map((record) => record.id));
  return {
    ...snapshot,
    performers: snapshot.performers.map((performer, index) => ({...performer, ...EXTREME_PERFORMERS[index]})),
    categories: snapshot.categories.map((category, index) =>
      index === 0 ? {...category, name: EXTREME_CATEGORY_NAME} : category,
    ),
    records: snapshot.records.map((record) =>
      recentIds.has(record.id) ? {...record, count: MAX_PHOTO_COUNT, memo: EXTREME_MEMO} : record,
    ),
  };
}
