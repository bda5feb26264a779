import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConfirmationRequest} from '@/types/dependencies/Dialogs';
import {useContainer} from './useContainer';

type ConfirmationOptions = Omit<ConfirmationRequest, 'cancelLabel'> & {cancelLabel?: string};

/** A request made while the dialog is open resolves to `false`, so a double tap opens one dialog. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const {t} = useTranslation();
  const {dialogs} = useContainer();
  const isOpenRef = useRef(false);

  return async (options) => {
    if (isOpenRef.current) {
      return false;
    }
    isOpenRef.current = true;
    const isConfirmed = await dialogs.requestConfirmation({cancelLabel: t('common.cancel'), ...options});
    isOpenRef.current = false;
    return isConfirmed;
  };
}
