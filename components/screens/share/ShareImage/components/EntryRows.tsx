import type {FC} from 'react';
import {View} from 'react-native';
import type {RankingEntry} from '@/services/StatsService/types';
import {CONTENT_WIDTH} from '../canvas';
import {EntryRow} from './EntryRow';

const MAX_ROW_PITCH = 60;
const MIN_ROW_PITCH = 28;
const PREFERRED_MAX_HEIGHT = 240;
const ROW_HEIGHT_RATIO = 0.88;

export function getRowsHeight(rowCount: number): number {
  return Math.max(rowCount * MIN_ROW_PITCH, Math.min(rowCount * MAX_ROW_PITCH, PREFERRED_MAX_HEIGHT));
}

interface EntryRowsProps {
  entries: RankingEntry[];
  showCounts: boolean;
}

export const EntryRows: FC<EntryRowsProps> = ({entries, showCounts}) => {
  const height = getRowsHeight(entries.length);

  return (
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
};
