import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
}

export const TabHeader: FC<TabHeaderProps> = ({title, children}) => (
  <View className="min-h-[60px] flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2">
    <Text variant="title" role="heading">
      {title}
    </Text>
    {children}
  </View>
);
