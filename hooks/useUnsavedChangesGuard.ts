import {CommonActions, useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef} from 'react';
import {useDiscardConfirmation} from './useDiscardConfirmation';

/** Asks before the screen closes with unsaved changes. Returns a function that closes it without asking. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): (action?: NavigationAction) => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isGuardDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isGuardDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (action = CommonActions.goBack()) => {
    isGuardDisabledRef.current = true;
    navigation.dispatch(action);
  };
}
