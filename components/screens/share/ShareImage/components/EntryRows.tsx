import type {FC} from 'react';
import {View} from 'react-native';
import type {RankingEntry} from '@/services/StatsService/types';
import {clampNumber} from '@/utils/clampNumber';
import {CONTENT_WIDTH} from '../canvas';
import {EntryRow} from './EntryRow';

const MAX_ROW_PITCH = 60;
const MIN_ROW_PITCH = 28;
const ROW_HEIGHT_RATIO = 0.88;

/** Exceeds `preferredHeight` only when the rows would otherwise be too small to read. */
export function getRowsHeight(rowCount: number, preferredHeight: number): number {
  return clampNumber(preferredHeight, rowCount * MIN_ROW_PITCH, rowCount * MAX_ROW_PITCH);
}

interface EntryRowsProps {
  entries: RankingEntry[];
  height: number;
  showCounts: boolean;
}

export const EntryRows: FC<EntryRowsProps> = ({entries, height, showCounts}) => (
  <View className="justify-around" style={{width: CONTENT_WIDTH, height}}>
    {entries.map((entry) => (
      <EntryRow
        key={entry.performerId}
        entry={entry}
        height={Math.round((height / entries.length) * ROW_HEIGHT_RATIO)}
        showCount={showCounts}
      />
    ))}
  </View>
);
