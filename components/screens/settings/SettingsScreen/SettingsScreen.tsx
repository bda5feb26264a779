import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Screen} from '@/components/blocks/Screen/Screen';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {BackupSection} from '@/components/screens/backup/BackupSection/BackupSection';
import {useBackupSummary} from '@/hooks/useBackupSummary';
import type {TabScreenProps} from '@/routes/types/paramLists';
import {AccountSection} from './components/AccountSection';
import {GeneralSection} from './components/GeneralSection';
import {RemindersSection} from './components/RemindersSection';

export const SettingsScreen: FC<TabScreenProps<'Settings'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const backupSummary = useBackupSummary();

  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <ScrollView contentContainerClassName="gap-4 px-4 pb-4 pt-2">
        <BackupSection
          summary={backupSummary}
          pendingAction={route.params?.pendingAction}
          onActionStarted={() => navigation.setParams({pendingAction: undefined})}
        />
        <RemindersSection />
        <GeneralSection />
        <AccountSection summary={backupSummary} />
      </ScrollView>
    </Screen>
  );
};
