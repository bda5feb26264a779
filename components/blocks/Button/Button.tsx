import type {FC} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {usePalette} from '@/hooks/usePalette';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import type {ColorName} from '@/utils/theme/tokens';

const VARIANTS = {
  primary: {className: 'bg-primary', contentColor: 'onPrimary', maxFontScale: 2},
  secondary: {className: 'bg-field', contentColor: 'text', maxFontScale: 2},
  destructive: {className: 'rounded-card bg-card', contentColor: 'error', maxFontScale: 2},
  // These two share a header row with a title.
  pill: {className: 'min-h-11 gap-1 rounded-full bg-primaryMuted px-3.5', contentColor: 'primary', maxFontScale: 1.25},
  text: {className: 'min-h-11 min-w-11 px-0', contentColor: 'primary', maxFontScale: 1.5},
} satisfies Record<string, {className: string; contentColor: ColorName; maxFontScale: number}>;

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
  const {className: variantClassName, contentColor, maxFontScale} = VARIANTS[variant];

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
      <Text
        variant="label"
        maxFontSizeMultiplier={maxFontScale}
        className="shrink text-center"
        style={{color: palette[contentColor]}}
      >
        {label}
      </Text>
    </Pressable>
  );
};
