import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Text} from '@/components/blocks/Text/Text';
import {usePalette} from '@/hooks/usePalette';
import {playSelectionHaptic} from '@/utils/haptics';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import {ANIMATION_DURATION_MS} from '@/utils/theme/tokens';

const THUMB_STYLE = {
  position: 'absolute',
  top: 3,
  bottom: 3,
  borderRadius: 9,
  boxShadow: '0 1px 3px #00000024',
} as const;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const widthPercent = 100 / options.length;
  const leftPercent = options.indexOf(value) * widthPercent;
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, {duration: ANIMATION_DURATION_MS}),
  }));

  function selectOption(option: Value): void {
    if (option !== value) {
      playSelectionHaptic();
      onChange(option);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} className="rounded-field bg-field px-[3px]">
      <View className="flex-row">
        <Animated.View
          style={[THUMB_STYLE, {width: `${widthPercent}%`, backgroundColor: palette.thumb}, positionStyle]}
        />
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            className="min-h-11 flex-1 justify-center px-1 py-2 active:opacity-60"
            onPress={() => selectOption(option)}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={1.25}
              className={mergeClasses('text-center', option !== value && 'text-textMuted')}
            >
              {getOptionLabel(option)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
