import type {FC} from 'react';
import {View} from 'react-native';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {InstantPrint} from '@/components/blocks/InstantPrint/InstantPrint';
import {Text} from '@/components/blocks/Text/Text';
import {usePalette} from '@/hooks/usePalette';

interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export const StepIntro: FC<StepIntroProps> = ({icon, title, message}) => {
  const palette = usePalette();

  return (
    <View className="flex-row items-center gap-5 pb-2 pl-2">
      <InstantPrint width={60} color={palette.primary} icon={icon} style={{transform: [{rotate: '-6deg'}]}} />
      <View className="flex-1 gap-1">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text maxFontSizeMultiplier={1.25} className="text-textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
};
