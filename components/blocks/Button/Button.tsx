import type {FC} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {usePalette} from '@/hooks/usePalette';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import type {ColorName} from '@/utils/theme/tokens';

const VARIANTS = {
  primary: {className: 'bg-primary', contentColor: 'onPrimary'},
  secondary: {className: 'bg-field', contentColor: 'text'},
  destructive: {className: 'rounded-card bg-card', contentColor: 'error'},
  pill: {className: 'min-h-11 gap-1.5 rounded-full bg-primaryMuted px-4', contentColor: 'primary'},
  text: {className: 'min-h-11 min-w-11 px-0', contentColor: 'primary'},
} satisfies Record<string, {className: string; contentColor: ColorName}>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className,
}) => {
  const palette = usePalette();
  const {className: variantClassName, contentColor} = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-button px-3 py-2 active:opacity-70',
        variantClassName,
        isDisabled && !isBusy && 'opacity-40',
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={palette[contentColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={contentColor} />}
      <Text variant="label" className="shrink text-center" style={{color: palette[contentColor]}}>
        {label}
      </Text>
    </Pressable>
  );
};
