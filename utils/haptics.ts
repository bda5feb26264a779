import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import {Platform} from 'react-native';

export function playSelectionHaptic(): void {
  // On Android, selectionAsync vibrates for 50 ms, which a held stepper or a spinning wheel makes continuous.
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync());
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
