import {Alert} from 'react-native';
import type {ConfirmationRequest, Dialogs} from '@/types/dependencies/Dialogs';

export class AlertDialogs implements Dialogs {
  requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
  }: ConfirmationRequest): Promise<boolean> {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
          {text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true)},
        ],
        // On Android the back button dismisses the dialog without pressing either button.
        {cancelable: true, onDismiss: () => resolve(false)},
      );
    });
  }
}
