import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import type {Bucket} from '@/services/StatsService/types';
import type {YearMonth} from '@/utils/date/yearMonth';
import {getMaxCount} from '../chartLayout';
import type {PlotProps} from '../Plot/Plot';
import {useChartWidth} from '../useChartWidth';
import {MonthColumn} from './components/MonthColumn';

const MONTHS_PER_PAGE = 12;

/** Returns the latest page first. Only the earliest page can be incomplete. */
function splitIntoPages(buckets: Bucket[]): Bucket[][] {
  const pages: Bucket[][] = [];
  for (let endIndex = buckets.length; endIndex > 0; endIndex -= MONTHS_PER_PAGE) {
    pages.push(buckets.slice(Math.max(endIndex - MONTHS_PER_PAGE, 0), endIndex));
  }
  return pages;
}

interface MonthlyChartProps {
  buckets: Bucket[];
  hasYearLabels: boolean;
  renderPlot: (props: PlotProps) => ReactNode;
  onSelectMonth?: (month: YearMonth) => void;
}

/** Shows the latest twelve months and scrolls to earlier ones, which are rendered one page at a time. */
export const MonthlyChart: FC<MonthlyChartProps> = ({buckets, hasYearLabels, renderPlot, onSelectMonth}) => {
  const {t} = useTranslation();
  const columnWidth = useChartWidth() / Math.min(buckets.length, MONTHS_PER_PAGE);
  const scale = {columnWidth, maxCount: getMaxCount(buckets)};
  const isScrollable = buckets.length > MONTHS_PER_PAGE;

  return (
    <View className="gap-1">
      <FlatList
        horizontal
        inverted
        data={splitIntoPages(buckets)}
        keyExtractor={(_, pageIndex) => String(pageIndex)}
        initialNumToRender={1}
        windowSize={2}
        scrollEnabled={isScrollable}
        showsHorizontalScrollIndicator={false}
        renderItem={({item: pageBuckets}) => (
          <View className="flex-row" style={{width: pageBuckets.length * columnWidth}}>
            {pageBuckets.map((bucket) => (
              <MonthColumn
                key={bucket.key}
                bucket={bucket}
                hasYearLabel={hasYearLabels && (bucket === buckets[0] || bucket.key.endsWith('-01'))}
                onSelect={onSelectMonth}
              />
            ))}
            <View className="absolute inset-0" style={{pointerEvents: 'none'}}>
              {renderPlot({buckets: pageBuckets, scale})}
            </View>
          </View>
        )}
      />
      {isScrollable && (
        <View aria-hidden className="flex-row items-center gap-0.5">
          <Icon name="chevron-back" size={12} color="textMuted" />
          <Text variant="chart">{t('stats.scrollHint')}</Text>
        </View>
      )}
    </View>
  );
};
