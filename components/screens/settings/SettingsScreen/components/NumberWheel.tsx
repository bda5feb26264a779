import WheelPicker from '@quidone/react-native-wheel-picker';
import {useMemo, type FC} from 'react';
import {View} from 'react-native';
import {usePalette} from '@/hooks/usePalette';
import {formatTwoDigits} from '@/utils/formatNumber';
import {playSelectionHaptic} from '@/utils/haptics';
import {FONT_FAMILIES, FONT_SIZES} from '@/utils/theme/tokens';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface NumberWheelProps {
  label: string;
  /** The wheel offers 0 to `valueCount - 1`. */
  valueCount: number;
  value: number;
  onChange: (value: number) => void;
}

export const NumberWheel: FC<NumberWheelProps> = ({label, valueCount, value, onChange}) => {
  const palette = usePalette();
  const items = useMemo(
    () => Array.from({length: valueCount}, (_, index) => ({value: index, label: formatTwoDigits(index)})),
    [valueCount],
  );

  function stepValue(step: -1 | 1): void {
    onChange((value + step + valueCount) % valueCount);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={String(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) => stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      <WheelPicker
        data={items}
        value={value}
        width={88}
        itemHeight={44}
        enableScrollByTapOnItem
        renderOverlay={null}
        itemTextStyle={{fontFamily: FONT_FAMILIES.semibold, fontSize: FONT_SIZES.heading, color: palette.text}}
        onValueChanging={playSelectionHaptic}
        onValueChanged={({item}) => onChange(item.value)}
      />
    </View>
  );
};
