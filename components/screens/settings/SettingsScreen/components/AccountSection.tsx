import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {useContainer} from '@/hooks/useContainer';
import type {BackupSummary} from '@/services/BackupService/types/BackupSummary';
import {ConfirmedActionRow} from './ConfirmedActionRow';

interface AccountSectionProps {
  summary: BackupSummary;
}

export const AccountSection: FC<AccountSectionProps> = ({summary}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {authService, dataResetService} = useContainer();
  const isSignedIn = summary.status !== 'unavailable' && summary.status !== 'signedOut';
  const isBackupRunning = summary.status === 'running';

  async function deleteAllData(): Promise<void> {
    await dataResetService.deleteAllData();
    // A new route remounts the tabs, which clears their state and cancels the reminders by rescheduling.
    navigation.reset({routes: [{name: 'Tabs'}]});
  }

  return (
    <RowGroup>
      {isSignedIn && (
        <ConfirmedActionRow
          icon="log-out-outline"
          title={t('settings.signOut.label')}
          dialog={{
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.label'),
          }}
          successMessage={t('settings.signOut.done')}
          isDisabled={isBackupRunning}
          onConfirm={() => authService.signOut()}
        />
      )}
      {isSignedIn && (
        <ConfirmedActionRow
          icon="person-remove-outline"
          title={t('settings.deleteAccount.label')}
          dialog={{
            title: t('settings.deleteAccount.title'),
            message: t('settings.deleteAccount.message', {email: summary.email}),
            confirmLabel: t('common.delete'),
            isDestructive: true,
          }}
          successMessage={t('settings.deleteAccount.done')}
          isDisabled={isBackupRunning}
          onConfirm={() => authService.deleteAccount()}
        />
      )}
      <ConfirmedActionRow
        icon="trash-outline"
        title={t('settings.deleteAllData.label')}
        dialog={{
          title: t('settings.deleteAllData.title'),
          message: t('settings.deleteAllData.message'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        }}
        successMessage={t('settings.deleteAllData.done')}
        isDisabled={isBackupRunning}
        onConfirm={deleteAllData}
      />
    </RowGroup>
  );
};
