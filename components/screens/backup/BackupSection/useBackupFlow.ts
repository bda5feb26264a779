import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCombineConfirmation} from '@/hooks/useCombineConfirmation';
import {useContainer} from '@/hooks/useContainer';
import type {PerformerPair} from '@/services/DeduplicationService/duplicates';
import {getFailureReason} from '@/services/OperationLock/getFailureReason';
import type {RestoreChanges} from '@/services/RestoreService/types/RestoreChanges';
import type {RestoreMode} from '@/services/RestoreService/types/RestoreMode';
import type {RestorePreview} from '@/services/RestoreService/types/RestorePreview';
import {playSuccessHaptic} from '@/utils/haptics';
import {showErrorToast, showSuccessToast} from '@/utils/toast';

/** `isConflict` means that an upload was refused because the backup holds changes that this phone lacks. */
interface PreviewStep {
  type: 'preview';
  preview: RestorePreview;
  isConflict: boolean;
}

type RestoreStep = {type: 'noBackup'} | PreviewStep | {type: 'result'; changes: RestoreChanges};

interface BackupFlow {
  /** The sheet to show. */
  step: RestoreStep | null;
  isRestoring: boolean;
  uploadBackup: () => void;
  previewRestore: () => void;
  applyRestore: (step: PreviewStep, mode: RestoreMode) => void;
  closeStep: () => void;
}

/** The services store the reason of a failed backup or restore, and the Backup card shows it. */
export function useBackupFlow(): BackupFlow {
  const {t} = useTranslation();
  const {backupService, restoreService, deduplicationService} = useContainer();
  const confirmCombining = useCombineConfirmation();
  const [step, setStep] = useState<RestoreStep | null>(null);

  const download = useMutation({
    mutationFn: async ({isConflict}: {isConflict: boolean}) => {
      const preview = await restoreService.previewRestore();
      setStep(preview ? {type: 'preview', preview, isConflict} : {type: 'noBackup'});
    },
  });

  const upload = useMutation({
    mutationFn: () => backupService.uploadBackup(),
    onSuccess: () => {
      playSuccessHaptic();
      showSuccessToast(t('backup.done'));
    },
    onError: (error) => {
      if (getFailureReason(error) === 'revisionConflict') {
        download.mutate({isConflict: true});
      }
    },
  });

  async function offerCombining(pairs: PerformerPair[]): Promise<void> {
    for (const {localPerformer, backupPerformer} of pairs) {
      if (await confirmCombining(localPerformer, backupPerformer)) {
        await deduplicationService
          .combinePerformers(localPerformer.id, backupPerformer.id)
          .catch(() => showErrorToast(t('common.writeFailed')));
      }
    }
  }

  const restore = useMutation({
    mutationFn: ({preview, mode}: PreviewStep & {mode: RestoreMode}) => restoreService.applyRestore(preview, mode),
    onSuccess: async ({changes, performerPairs, hasSettingsError}, {isConflict}) => {
      await offerCombining(performerPairs);
      setStep({type: 'result', changes});
      if (hasSettingsError) {
        showErrorToast(t('backup.restore.settingsFailed'));
      }
      if (isConflict) {
        upload.mutate();
      }
    },
    onError: () => setStep(null),
  });

  return {
    step,
    isRestoring: restore.isPending,
    uploadBackup: () => upload.mutate(),
    previewRestore: () => download.mutate({isConflict: false}),
    applyRestore: (previewStep, mode) => restore.mutate({...previewStep, mode}),
    closeStep: () => setStep(null),
  };
}
