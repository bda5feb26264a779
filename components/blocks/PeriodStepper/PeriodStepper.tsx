import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Text} from '@/components/blocks/Text/Text';

import {useAnnouncement} from '@/hooks/useAnnouncement';

interface PeriodStepperProps {
  label: string;
  unit: 'month' | 'year';
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

export const PeriodStepper: FC<PeriodStepperProps> = ({label, unit, hasNext, onStep}) => {
  const {t} = useTranslation();
  useAnnouncement(label);

  return (
    <View className="flex-row items-center">
      <IconButton icon="chevron-back" label={t(`common.previous.${unit}`)} onPress={() => onStep(-1)} />
      <Text variant="label" maxFontSizeMultiplier={1.5} className="flex-1 text-center">
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t(`common.next.${unit}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
};
