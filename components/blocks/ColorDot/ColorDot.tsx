import type {FC} from 'react';
import {View} from 'react-native';

interface ColorDotProps {
  color: string;
  size?: number;
}

export const ColorDot: FC<ColorDotProps> = ({color, size = 14}) => (
  <View className="rounded-full border border-outline" style={{width: size, height: size, backgroundColor: color}} />
);
