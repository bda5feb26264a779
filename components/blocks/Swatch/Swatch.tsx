import Ionicons from '@expo/vector-icons/Ionicons';
import type {FC} from 'react';
import {Pressable, View} from 'react-native';
import {ColorDot} from '@/components/blocks/ColorDot/ColorDot';
import {playSelectionHaptic} from '@/utils/haptics';
import {getTextColorOn} from '@/utils/theme/contrast';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface SwatchProps {
  color: string;
  label: string;
  isSelected: boolean;
  className?: string;
  onSelect: () => void;
}

export const Swatch: FC<SwatchProps> = ({color, label, isSelected, className, onSelect}) => (
  <Pressable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    className={mergeClasses('h-[50px] items-center justify-center active:opacity-60', className)}
    onPress={() => {
      playSelectionHaptic();
      onSelect();
    }}
  >
    <View className={mergeClasses('rounded-full border-2 p-0.5', isSelected ? 'border-primary' : 'border-transparent')}>
      <ColorDot color={color} size={36} />
    </View>
    {isSelected && (
      <Ionicons name="checkmark" size={20} color={getTextColorOn(color)} style={{position: 'absolute'}} aria-hidden />
    )}
  </Pressable>
);
