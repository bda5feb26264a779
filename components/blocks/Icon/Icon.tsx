import Ionicons from '@expo/vector-icons/Ionicons';
import type {FC} from 'react';
import {usePalette} from '@/hooks/usePalette';
import type {ColorName} from '@/utils/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon is decorative: the control around it carries the label. */
export const Icon: FC<IconProps> = ({name, size = 20, color = 'text'}) => {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
};
