import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import type {Bucket} from '@/services/StatsService/types';
import {layOutValueLabels, MIN_BAR_HEIGHT, PLOT_HEIGHT, VALUE_LABEL_HEIGHT, type ChartScale} from '../chartLayout';

const LABEL_WIDTH = 48;

/** The props that reduce a react-native-gifted-charts chart to its marks. */
export const BARE_CHART_PROPS = {
  height: PLOT_HEIGHT,
  noOfSections: 1,
  disableScroll: true,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: VALUE_LABEL_HEIGHT,
};

export interface PlotProps {
  buckets: Bucket[];
  scale: ChartScale;
}

/** Frames a library chart and writes the counts above its marks. */
export const Plot: FC<PropsWithChildren<PlotProps>> = ({buckets, scale, children}) => (
  <View aria-hidden style={{height: VALUE_LABEL_HEIGHT + PLOT_HEIGHT, pointerEvents: 'none'}}>
    <View className="absolute inset-x-0 -bottom-1 top-0 overflow-hidden">{children}</View>
    {layOutValueLabels(buckets, scale).map((label) => (
      <View
        key={label.key}
        className="absolute items-center"
        style={{
          width: LABEL_WIDTH,
          left: label.centerX - LABEL_WIDTH / 2,
          bottom: Math.max(label.height, MIN_BAR_HEIGHT) + 4,
        }}
      >
        <Text variant="chart" className="rounded-full bg-card px-px font-semibold text-text">
          {label.text}
        </Text>
      </View>
    ))}
  </View>
);
