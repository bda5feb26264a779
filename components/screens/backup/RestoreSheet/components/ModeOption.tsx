import type {FC} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {playSelectionHaptic} from '@/utils/haptics';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface ModeOptionProps {
  title: string;
  lines: string[];
  warning?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export const ModeOption: FC<ModeOptionProps> = ({title, lines, warning, isSelected, onSelect}) => (
  <Pressable
    role="radio"
    aria-label={`${title}: ${lines.join(' ')}`}
    aria-checked={isSelected}
    accessibilityHint={warning}
    className={mergeClasses(
      'flex-row gap-3 rounded-button border-2 p-3 active:opacity-70',
      isSelected ? 'border-primary bg-primaryMuted' : 'border-field bg-field',
    )}
    onPress={() => {
      playSelectionHaptic();
      onSelect();
    }}
  >
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      size={22}
      color={isSelected ? 'primary' : 'textMuted'}
    />
    <View className="flex-1 gap-0.5">
      <Text variant="label">{title}</Text>
      <Text variant="caption">{lines.join('\n')}</Text>
      {warning !== undefined && (
        <Text variant="overline" className="text-error">
          {warning}
        </Text>
      )}
    </View>
  </Pressable>
);
