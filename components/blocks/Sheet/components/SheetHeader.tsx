import type {FC} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Text} from '@/components/blocks/Text/Text';

interface SheetHeaderProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
}

export const SheetHeader: FC<SheetHeaderProps> = ({title, closeLabel, onClose}) => (
  <View className="flex-row items-center gap-3 px-4">
    <Text variant="heading" role="heading" className="flex-1">
      {title}
    </Text>
    <Button variant="text" label={closeLabel} onPress={onClose} />
  </View>
);
