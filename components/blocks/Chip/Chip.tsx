import type {FC, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {playSelectionHaptic} from '@/utils/haptics';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface ChipProps {
  label?: string;
  detail?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  role?: 'radio' | 'button';
  isSelected?: boolean;
  accessibilityLabel?: string;
  className?: string;
  onPress: () => void;
}

export const Chip: FC<ChipProps> = ({
  label,
  detail,
  leading,
  trailing,
  role = 'radio',
  isSelected = false,
  accessibilityLabel = label,
  className,
  onPress,
}) => (
  // The vertical padding extends the touch target to 44 points.
  <Pressable
    role={role}
    aria-label={accessibilityLabel}
    aria-checked={role === 'radio' ? isSelected : undefined}
    className={mergeClasses('py-[3px] active:opacity-60', className)}
    onPress={() => {
      playSelectionHaptic();
      onPress();
    }}
  >
    <View
      className={mergeClasses(
        'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border-2',
        leading ? 'px-[9px]' : 'px-3',
        isSelected ? 'border-primary bg-primaryMuted' : 'border-field bg-field',
      )}
    >
      {leading}
      {label !== undefined && (
        <View className="shrink">
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            className={mergeClasses(detail && 'leading-[19px]', isSelected && 'text-primary')}
          >
            {label}
          </Text>
          {detail ? (
            <Text variant="chart" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {detail}
            </Text>
          ) : null}
        </View>
      )}
      {trailing}
    </View>
  </Pressable>
);
