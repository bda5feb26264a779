import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showErrorToast} from '@/utils/toast';

export const REMINDER_STATUS_KEY = ['reminderStatus'];

/** Runs a reminder change, reports a failure, and reads the permissions again. */
export function useReminderMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onError: () => showErrorToast(t('reminders.failed')),
    onSettled: () => queryClient.invalidateQueries({queryKey: REMINDER_STATUS_KEY}),
  });
}
