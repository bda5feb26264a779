import {useNavigation} from '@react-navigation/native';
import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Text} from '@/components/blocks/Text/Text';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
}

/** `children` is the text action at the right edge. */
export const StackHeader: FC<StackHeaderProps> = ({title, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-14 flex-row items-center">
      <View className="w-[72px]">
        <IconButton icon="chevron-back" size={26} label={t('common.back')} onPress={() => navigation.goBack()} />
      </View>
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5} className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-[72px] items-end pr-4">{children}</View>
    </View>
  );
};
