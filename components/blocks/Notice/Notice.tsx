import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  message: string;
}

/** A message that stays on the screen. `children` is its text action. */
export const Notice: FC<NoticeProps> = ({icon, message, children}) => {
  useAnnouncement(message);

  return (
    <View className="flex-row gap-3 rounded-card bg-primaryMuted p-4">
      <Icon name={icon} size={22} color="primary" />
      <View className="flex-1">
        <Text>{message}</Text>
        {children && <View className="-mb-3 items-start">{children}</View>}
      </View>
    </View>
  );
};
