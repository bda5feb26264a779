import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface InlineErrorProps {
  message: string;
  className?: string;
}

export const InlineError: FC<InlineErrorProps> = ({message, className}) => {
  useAnnouncement(message);

  return (
    <View className={mergeClasses('flex-row items-start gap-1 px-1', className)}>
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="overline" role="alert" className="shrink text-error">
        {message}
      </Text>
    </View>
  );
};
