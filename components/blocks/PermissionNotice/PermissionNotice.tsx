import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {Notice} from '@/components/blocks/Notice/Notice';

interface PermissionNoticeProps {
  icon: IconName;
  message: string;
}

export const PermissionNotice: FC<PermissionNoticeProps> = ({icon, message}) => {
  const {t} = useTranslation();

  return (
    <Notice icon={icon} message={message}>
      <Button variant="text" label={t('common.openSystemSettings')} onPress={() => Linking.openSettings()} />
    </Notice>
  );
};
