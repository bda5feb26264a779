import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';

interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export const Section: FC<SectionProps> = ({title, footnote, children}) => (
  <View className="gap-2">
    {title !== undefined && (
      <Text variant="overline" role="heading" className="px-1">
        {title}
      </Text>
    )}
    {children}
    {footnote !== undefined && (
      <Text variant="caption" className="px-1">
        {footnote}
      </Text>
    )}
  </View>
);
