import WheelPicker, {type RenderItem} from '@quidone/react-native-wheel-picker';
import {useMemo, useState, type FC} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {formatTwoDigits} from '@/utils/formatNumber';
import {playSelectionHaptic} from '@/utils/haptics';

const ITEM_HEIGHT = 44;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

// The library's own item scales its line height with the system text size, beyond the height of the row.
const renderItem: RenderItem<{value: number}> = ({item}) => (
  <View className="items-center justify-center" style={{height: ITEM_HEIGHT}}>
    <Text variant="heading" className="font-semibold">
      {formatTwoDigits(item.value)}
    </Text>
  </View>
);

interface NumberWheelProps {
  label: string;
  /** The wheel offers 0 to `valueCount - 1`. */
  valueCount: number;
  initialValue: number;
  /** Called for each value that passes the center, also while the wheel is still moving. */
  onChange: (value: number) => void;
}

export const NumberWheel: FC<NumberWheelProps> = ({label, valueCount, initialValue, onChange}) => {
  const [settledValue, setSettledValue] = useState(initialValue);
  const items = useMemo(() => Array.from({length: valueCount}, (_, value) => ({value})), [valueCount]);

  function settleValue(value: number): void {
    setSettledValue(value);
    onChange(value);
  }

  function stepValue(step: -1 | 1): void {
    settleValue((settledValue + step + valueCount) % valueCount);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={String(settledValue)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) => stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      <WheelPicker
        data={items}
        value={settledValue}
        width={88}
        itemHeight={ITEM_HEIGHT}
        enableScrollByTapOnItem
        renderItem={renderItem}
        renderOverlay={null}
        onValueChanging={({item}) => {
          playSelectionHaptic();
          onChange(item.value);
        }}
        onValueChanged={({item}) => settleValue(item.value)}
      />
    </View>
  );
};
