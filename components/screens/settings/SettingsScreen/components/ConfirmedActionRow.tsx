import {useMutation} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ActionRow} from '@/components/blocks/ActionRow/ActionRow';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {useConfirmation} from '@/hooks/useConfirmation';
import {usePalette} from '@/hooks/usePalette';
import {getFailureReason} from '@/services/OperationLock/getFailureReason';
import type {ConfirmationRequest} from '@/types/dependencies/Dialogs';
import {showErrorToast, showSuccessToast} from '@/utils/toast';

interface ConfirmedActionRowProps {
  icon: IconName;
  title: string;
  dialog: Omit<ConfirmationRequest, 'cancelLabel'>;
  successMessage: string;
  isDisabled: boolean;
  onConfirm: () => Promise<void>;
}

/** A row that asks first, runs an account action, and reports the result in a toast. */
export const ConfirmedActionRow: FC<ConfirmedActionRowProps> = ({
  icon,
  title,
  dialog,
  successMessage,
  isDisabled,
  onConfirm,
}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const requestConfirmation = useConfirmation();
  const action = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => showSuccessToast(successMessage),
    onError: (error) => showErrorToast(t(`backup.errors.${getFailureReason(error)}`)),
  });

  async function confirmAction(): Promise<void> {
    if (await requestConfirmation(dialog)) {
      action.mutate();
    }
  }

  return (
    <ActionRow
      icon={icon}
      title={title}
      isDestructive={dialog.isDestructive}
      disabled={isDisabled || action.isPending}
      trailing={action.isPending && <ActivityIndicator color={palette.text} />}
      onPress={confirmAction}
    />
  );
};
