import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Text} from '@/components/blocks/Text/Text';

interface BackdateBannerProps {
  onBackToToday: () => void;
}

export const BackdateBanner: FC<BackdateBannerProps> = ({onBackToToday}) => {
  const {t} = useTranslation();

  return (
    <View className="mb-2 flex-row flex-wrap items-center justify-between gap-x-2 rounded-button bg-primaryMuted px-4">
      <Text variant="overline">{t('records.backdated')}</Text>
      <Button variant="text" label={t('records.backToToday')} onPress={onBackToToday} />
    </View>
  );
};
