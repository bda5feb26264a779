import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Sheet} from '@/components/blocks/Sheet/Sheet';

interface NoBackupSheetProps {
  onBackUp: () => void;
  onClose: () => void;
}

export const NoBackupSheet: FC<NoBackupSheetProps> = ({onBackUp, onClose}) => {
  const {t} = useTranslation();

  return (
    <Sheet title={t('backup.restore.title')} closeLabel={t('common.close')} onClose={onClose}>
      <EmptyState
        icon="cloud"
        title={t('backup.restore.noBackup.title')}
        message={t('backup.restore.noBackup.message')}
      />
      <Button label={t('backup.backUpNow')} className="mx-4" onPress={onBackUp} />
    </Sheet>
  );
};
