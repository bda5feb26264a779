import {use, type FC} from 'react';
import {View, type TextStyle} from 'react-native';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import type {Bucket} from '@/services/StatsService/types';
import {formatNumber} from '@/utils/formatNumber';
import {estimateTextWidth} from '../fitText';
import {ShareThemeContext} from '../ShareImageContent';
import {ImageText} from './ImageText';

const LABEL_FONT_SIZE = 13;
const LABEL_ROW_HEIGHT = 22;
const MAX_PLOT_HEIGHT = 260;
const MAX_BAR_WIDTH = 56;
const MIN_BAR_HEIGHT = 4;
// Wider than a column, so that a label never wraps.
const LABEL_STYLE: TextStyle = {width: 64, textAlign: 'center'};

interface SummaryBarsProps {
  buckets: Bucket[];
  unit: 'month' | 'year';
  showCounts: boolean;
  width: number;
  height: number;
}

export const SummaryBars: FC<SummaryBarsProps> = ({buckets, unit, showCounts, width, height}) => {
  const theme = use(ShareThemeContext);
  const formatDate = useDateFormatter();
  const columnWidth = width / buckets.length;
  const plotHeight = Math.min(height - 2 * LABEL_ROW_HEIGHT, MAX_PLOT_HEIGHT);
  const highest = buckets.reduce((max, bucket) => (bucket.photoCount > max.photoCount ? bucket : max));
  const countColumns = (text: string): number => Math.ceil((estimateTextWidth(text) * LABEL_FONT_SIZE) / columnWidth);
  // Labels that are wider than a column are thinned out: only the highest count, and every second or third year.
  const fitsEveryCount = countColumns(formatNumber(highest.photoCount)) === 1;
  const yearLabelStep = countColumns(highest.key);

  function getAxisLabel({key}: Bucket, index: number): string {
    if (unit === 'month') {
      return formatDate(key, 'monthInitial');
    }
    return (buckets.length - 1 - index) % yearLabelStep === 0 ? key : '';
  }

  return (
    <View className="flex-row items-end" style={{width}}>
      {buckets.map((bucket, index) => (
        <View key={bucket.key} className="items-center gap-0.5" style={{width: columnWidth}}>
          {showCounts && bucket.photoCount > 0 && (fitsEveryCount || bucket === highest) && (
            <ImageText size={LABEL_FONT_SIZE} style={LABEL_STYLE}>
              {formatNumber(bucket.photoCount)}
            </ImageText>
          )}
          <View
            className="rounded-md"
            style={{
              width: Math.min(columnWidth * 0.7, MAX_BAR_WIDTH),
              height: Math.max((bucket.photoCount / highest.photoCount) * plotHeight, MIN_BAR_HEIGHT),
              backgroundColor: bucket.photoCount > 0 ? theme.accent : theme.panel,
            }}
          />
          <View className="justify-center" style={{height: LABEL_ROW_HEIGHT}}>
            <ImageText size={LABEL_FONT_SIZE} weight="normal" style={LABEL_STYLE}>
              {getAxisLabel(bucket, index)}
            </ImageText>
          </View>
        </View>
      ))}
    </View>
  );
};
