import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

interface ToastOptions {
  action?: ToastAction;
  position?: 'top' | 'bottom';
}

export function showSuccessToast(message: string, {action, position}: ToastOptions = {}): void {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({type: 'success', text1: message, props: {action}, position, visibilityTime});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({type: 'error', text1: message, visibilityTime: LONG_DURATION_MS});
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
