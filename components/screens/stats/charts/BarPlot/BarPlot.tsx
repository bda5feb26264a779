import type {FC} from 'react';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {usePalette} from '@/hooks/usePalette';
import {MIN_BAR_HEIGHT, PLOT_HEIGHT} from '../chartLayout';
import {BARE_CHART_PROPS, Plot, type PlotProps} from '../Plot/Plot';

const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 28;
const EMPTY_BAR_HEIGHT = 2;

export const BarPlot: FC<PlotProps> = ({buckets, scale}) => {
  const palette = usePalette();
  const barWidth = Math.min(scale.columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const gap = scale.columnWidth - barWidth;
  // The values are heights in points, so that an empty column and a small count stay visible.
  const bars = buckets.map(({photoCount}) =>
    photoCount === 0
      ? {value: EMPTY_BAR_HEIGHT, frontColor: palette.border}
      : {value: Math.max((photoCount / scale.maxCount) * PLOT_HEIGHT, MIN_BAR_HEIGHT), frontColor: palette.primary},
  );

  return (
    <Plot buckets={buckets} scale={scale}>
      <View style={{marginLeft: gap / 2}}>
        <BarChart
          {...BARE_CHART_PROPS}
          data={bars}
          maxValue={PLOT_HEIGHT}
          width={buckets.length * scale.columnWidth}
          barWidth={barWidth}
          barBorderRadius={Math.min(barWidth / 2.5, 6)}
          spacing={gap}
          initialSpacing={0}
          endSpacing={0}
          disablePress
        />
      </View>
    </Plot>
  );
};
