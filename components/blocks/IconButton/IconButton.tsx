import type {FC} from 'react';
import {Pressable, type PressableProps} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import type {ColorName} from '@/utils/theme/tokens';

interface IconButtonProps extends PressableProps {
  icon: IconName;
  label: string;
  size?: number;
  color?: ColorName;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  size = 22,
  color = 'primary',
  className,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    aria-label={label}
    className={mergeClasses(
      'h-11 w-11 items-center justify-center active:opacity-50',
      pressableProps.disabled && 'opacity-30',
      className,
    )}
    {...pressableProps}
  >
    <Icon name={icon} size={size} color={pressableProps.disabled ? 'textMuted' : color} />
  </Pressable>
);
