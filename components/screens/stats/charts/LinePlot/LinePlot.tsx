import type {FC} from 'react';
import {View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import type {Bucket} from '@/services/StatsService/types';
import {BARE_CHART_PROPS, Plot, type PlotProps} from '../Plot/Plot';

const AREA_OPACITY = 0.15;

interface LinePlotProps extends PlotProps {
  /** The whole series, of which `buckets` is one page. */
  allBuckets: Bucket[];
  color: string;
}

export const LinePlot: FC<LinePlotProps> = ({buckets, allBuckets, scale, color}) => {
  // The line runs on to the nearest point of each adjacent page, so that the pages join.
  const startIndex = allBuckets.findIndex((bucket) => bucket === buckets[0]);
  const points = allBuckets.slice(Math.max(startIndex - 1, 0), startIndex + buckets.length + 1);
  const width = points.length * scale.columnWidth;

  return (
    <Plot buckets={buckets} scale={scale}>
      <View style={{width, marginLeft: startIndex > 0 ? -scale.columnWidth : 0}}>
        <LineChart
          {...BARE_CHART_PROPS}
          data={points.map((bucket) => ({value: bucket.photoCount}))}
          maxValue={scale.maxCount}
          width={width}
          spacing={scale.columnWidth}
          initialSpacing={scale.columnWidth / 2}
          endSpacing={0}
          color={color}
          thickness={2.5}
          dataPointsColor={color}
          dataPointsRadius={3.5}
          areaChart
          startFillColor={color}
          endFillColor={color}
          startOpacity={AREA_OPACITY}
          endOpacity={AREA_OPACITY}
        />
      </View>
    </Plot>
  );
};
