import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card, so that the rows of a virtualized list join into one card. */
export const CardSegment: FC<CardSegmentProps> = ({isFirst, isLast, children}) => (
  <View className={mergeClasses('overflow-hidden bg-card', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
    {children}
    {!isLast && <View className="mx-4 h-px bg-border" />}
  </View>
);
