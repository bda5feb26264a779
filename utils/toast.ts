import {AccessibilityInfo, Dimensions} from 'react-native';
import Toast, {type ToastPosition} from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** On a shorter screen, a toast at the bottom would cover Log's Save button. */
const MIN_HEIGHT_FOR_BOTTOM_TOAST = 660;

function getDefaultPosition(): ToastPosition {
  return Dimensions.get('window').height < MIN_HEIGHT_FOR_BOTTOM_TOAST ? 'top' : 'bottom';
}

interface ToastOptions {
  action?: ToastAction;
  position?: ToastPosition;
}

export function showSuccessToast(message: string, {action, position = getDefaultPosition()}: ToastOptions = {}): void {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({type: 'success', text1: message, props: {action}, position, visibilityTime});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({type: 'error', text1: message, position: getDefaultPosition(), visibilityTime: LONG_DURATION_MS});
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
