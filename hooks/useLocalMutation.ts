import {useMutation, type UseMutateFunction} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showErrorToast} from '@/utils/toast';

/** Wraps a write to the phone's storage: the visible screens refresh after it, and a failure shows a toast. */
export function useLocalMutation<Result, Variables = void>(
  writeData: (variables: Variables) => Result | Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutateFunction<Result, Error, Variables> {
  const {t} = useTranslation();
  const mutation = useMutation({
    mutationFn: async (variables: Variables) => writeData(variables),
    onSuccess: (result) => onSuccess?.(result),
    onError: () => showErrorToast(t('common.writeFailed')),
  });
  return mutation.mutate;
}
