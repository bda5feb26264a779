import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';

interface SubtotalHeaderProps extends PropsWithChildren {
  title: string;
  photoCount: number;
}

/** The header of a day or a month in a list of records. */
export const SubtotalHeader: FC<SubtotalHeaderProps> = ({title, photoCount, children}) => {
  const {t} = useTranslation();

  return (
    <View className="min-h-11 flex-row items-center px-1">
      <Text variant="overline" role="heading" maxFontSizeMultiplier={1.5} className="flex-1 pr-3">
        {title}
      </Text>
      <Text variant="overline" maxFontSizeMultiplier={1.5}>
        {t('common.photoCount', {count: photoCount})}
      </Text>
      {children}
    </View>
  );
};
