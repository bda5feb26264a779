import type {FC} from 'react';
import {View} from 'react-native';
import {BODY_HEIGHT, SECTION_GAP} from '../canvas';
import {arrangePrints, countPrints, PRINT_GAP, selectListedEntries} from '../rankingLayout';
import type {ShareImageContent} from '../ShareImageContent';
import {EntryRows, getRowsHeight} from './EntryRows';
import {RankPrint} from './RankPrint';

const PREFERRED_ROWS_HEIGHT = 156;

/** The outer prints of a row lean outward. In a longer row the prints alternate, so that none covers its neighbor. */
function getTiltDegrees(index: number, printCount: number): number {
  if (printCount === 1) {
    return -3;
  }
  if (printCount === 3) {
    return (index - 1) * 6;
  }
  return index % 2 === 0 ? -2.5 : 2.5;
}

interface RankingBodyProps {
  content: ShareImageContent;
}

export const RankingBody: FC<RankingBodyProps> = ({content: {stats, topN, showCounts}}) => {
  const entries = selectListedEntries(stats.ranking, topN);
  const printCount = countPrints(entries);
  const rowEntries = entries.slice(printCount);
  const rowsHeight = getRowsHeight(rowEntries.length, PREFERRED_ROWS_HEIGHT);
  const printsHeight = BODY_HEIGHT - SECTION_GAP - rowsHeight;

  return (
    <View className="items-center" style={{gap: SECTION_GAP}}>
      <View className="items-center justify-evenly" style={{height: printsHeight}}>
        {arrangePrints(entries.slice(0, printCount), printsHeight).map((prints, rowIndex) => (
          <View key={rowIndex} className="flex-row items-end" style={{gap: PRINT_GAP}}>
            {prints.map(({entry, width}, index) => (
              <RankPrint
                key={entry.performerId}
                entry={entry}
                width={width}
                tiltDegrees={getTiltDegrees(index, prints.length)}
                showCount={showCounts}
              />
            ))}
          </View>
        ))}
      </View>
      {rowEntries.length > 0 && <EntryRows entries={rowEntries} height={rowsHeight} showCounts={showCounts} />}
    </View>
  );
};
