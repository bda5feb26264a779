import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '@/components/blocks/Section/Section';
import type {BackupAction} from '@/routes/types/paramLists';
import type {BackupSummary} from '@/services/BackupService/types/BackupSummary';
import {RestoreSheet} from '../RestoreSheet/RestoreSheet';
import {BackupCard} from './components/BackupCard';
import {NoBackupSheet} from './components/NoBackupSheet';
import {RestoreResultSheet} from './components/RestoreResultSheet';
import {useBackupFlow} from './useBackupFlow';

interface BackupSectionProps {
  summary: BackupSummary;
  /** An action that another screen requested, such as the one that led to sign-in. */
  pendingAction?: BackupAction;
  onActionStarted: () => void;
}

export const BackupSection: FC<BackupSectionProps> = ({summary, pendingAction, onActionStarted}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {step, isRestoring, uploadBackup, previewRestore, applyRestore, closeStep} = useBackupFlow();

  function startAction(action: BackupAction): void {
    if (summary.status === 'unavailable') {
      return;
    }
    closeStep();
    if (summary.status === 'signedOut') {
      navigation.navigate('SignIn', {nextAction: action});
    } else if (action === 'backUp') {
      uploadBackup();
    } else {
      previewRestore();
    }
  }

  const startPendingAction = useEffectEvent((action: BackupAction) => {
    onActionStarted();
    startAction(action);
  });

  useEffect(() => {
    if (pendingAction) {
      startPendingAction(pendingAction);
    }
  }, [pendingAction]);

  return (
    <Section title={t('backup.title')}>
      <BackupCard summary={summary} onAction={startAction} />
      {step?.type === 'noBackup' && <NoBackupSheet onBackUp={() => startAction('backUp')} onClose={closeStep} />}
      {step?.type === 'preview' && (
        <RestoreSheet
          initialPreview={step.preview}
          isConflict={step.isConflict}
          isRestoring={isRestoring}
          onRestore={(mode) => applyRestore(step, mode)}
          onClose={closeStep}
        />
      )}
      {step?.type === 'result' && <RestoreResultSheet changes={step.changes} onClose={closeStep} />}
    </Section>
  );
};
