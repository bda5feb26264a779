import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import {mergeClasses} from '@/utils/theme/mergeClasses';

export const Card: FC<ViewProps> = ({className, ...viewProps}) => (
  <View className={mergeClasses('rounded-card bg-card p-4', className)} {...viewProps} />
);
