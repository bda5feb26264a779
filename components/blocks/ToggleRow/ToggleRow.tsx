import type {FC} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {Toggle, type ToggleProps} from '@/components/blocks/Toggle/Toggle';

export const ToggleRow: FC<ToggleProps> = (toggleProps) => (
  <View className="min-h-11 flex-row items-center gap-3">
    <Text className="flex-1" aria-hidden>
      {toggleProps.label}
    </Text>
    <Toggle {...toggleProps} />
  </View>
);
