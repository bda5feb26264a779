import type {FC} from 'react';
import {View} from 'react-native';

export const SheetHandle: FC = () => (
  <View className="items-center pb-1 pt-2">
    <View className="h-[5px] w-9 rounded-full bg-track" />
  </View>
);
