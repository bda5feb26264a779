import {useIsFocused} from '@react-navigation/native';
import type {FC} from 'react';
import {useDiscardConfirmation} from '@/hooks/useDiscardConfirmation';
import {SheetModal, type SheetModalProps} from './components/SheetModal';

interface SheetProps extends Omit<SheetModalProps, 'isLocked'> {
  /** Asks before the sheet closes. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet that is open while it is mounted and its screen is focused. `onClose` must unmount it. */
export const Sheet: FC<SheetProps> = ({hasUnsavedChanges = false, onClose, ...modalProps}) => {
  const isFocused = useIsFocused();
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return isFocused && <SheetModal {...modalProps} isLocked={hasUnsavedChanges} onClose={requestClose} />;
};
