import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {PrintFan} from '@/components/blocks/PrintFan/PrintFan';
import {Text} from '@/components/blocks/Text/Text';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  printWidth?: number;
}

/** `children` are the actions below the message. */
export const EmptyState: FC<EmptyStateProps> = ({icon, title, message, printWidth = 56, children}) => (
  <View className="items-center gap-4 px-4 py-6">
    <PrintFan printWidth={printWidth} icon={icon} />
    <View className="gap-2 self-stretch">
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text maxFontSizeMultiplier={1.5} className="text-center text-textMuted">
        {message}
      </Text>
    </View>
    {children && <View className="gap-2 self-stretch pt-2">{children}</View>}
  </View>
);
