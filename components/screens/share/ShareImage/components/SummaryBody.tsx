import type {FC} from 'react';
import {View} from 'react-native';
import {BODY_HEIGHT, CONTENT_WIDTH, SECTION_GAP} from '../canvas';
import {selectListedEntries} from '../rankingLayout';
import type {ShareImageContent} from '../ShareImageContent';
import {EntryRows, getRowsHeight} from './EntryRows';
import {SummaryBars} from './SummaryBars';
import {SummaryCalendar} from './SummaryCalendar';
import {NARROW_TOTALS_WIDTH, SummaryTotals, WIDE_TOTALS_HEIGHT} from './SummaryTotals';

const PREFERRED_ROWS_HEIGHT = 240;
/** With more rows than this, the totals stand beside the chart instead of above it. */
const MAX_ROW_COUNT_FOR_STACKING = 2;

interface SummaryBodyProps {
  content: ShareImageContent;
}

export const SummaryBody: FC<SummaryBodyProps> = ({content: {period, stats, topN, showCounts, weekStart}}) => {
  const entries = selectListedEntries(stats.ranking, topN);
  const isStacked = entries.length <= MAX_ROW_COUNT_FOR_STACKING;
  const rowsHeight = getRowsHeight(entries.length, PREFERRED_ROWS_HEIGHT);
  const overviewHeight = BODY_HEIGHT - SECTION_GAP - rowsHeight;
  const chartSize = {
    width: showCounts && !isStacked ? CONTENT_WIDTH - NARROW_TOTALS_WIDTH : CONTENT_WIDTH,
    height: showCounts && isStacked ? overviewHeight - WIDE_TOTALS_HEIGHT : overviewHeight,
  };

  return (
    <View style={{gap: SECTION_GAP}}>
      <View className={isStacked ? 'justify-center' : 'flex-row items-center'} style={{height: overviewHeight}}>
        {showCounts && <SummaryTotals stats={stats} isWide={isStacked} />}
        {period.type === 'month' ? (
          <SummaryCalendar month={period.month} buckets={stats.buckets} weekStart={weekStart} {...chartSize} />
        ) : (
          <SummaryBars
            buckets={stats.buckets}
            unit={period.type === 'year' ? 'month' : 'year'}
            showCounts={showCounts}
            {...chartSize}
          />
        )}
      </View>
      <EntryRows entries={entries} height={rowsHeight} showCounts={showCounts} />
    </View>
  );
};
