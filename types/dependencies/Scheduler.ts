/** `undetermined` means that the system can still prompt; `denied` can be changed only in the system settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** `unavailable` means that the running binary does not declare the permission, so it cannot be requested. */
export type ExactAlarmPermission = 'granted' | 'denied' | 'unavailable';

export interface LocalNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
}

export type NotificationTapListener = (notificationId: string) => void;

/** Schedules local notifications. */
export interface Scheduler {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `scheduleNotification`. */
  registerChannel(name: string): Promise<void>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the pending notifications. Delivered ones stay in the notification list. */
  cancelAllNotifications(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Prompts only while the permission is `undetermined`. */
  requestPermission(): Promise<NotificationPermission>;
  /** Always `granted` on iOS and before Android 12. */
  getExactAlarmPermission(): Promise<ExactAlarmPermission>;
  /** Opens Android's "Alarms & reminders" settings, and resolves when the app returns to the foreground. */
  requestExactAlarmPermission(): Promise<void>;
  /**
   * Reports each tap once, to one listener. A tap that had none, such as the one that launched the app, is reported
   * synchronously. Returns a function that removes `listener`.
   */
  addTapListener(listener: NotificationTapListener): () => void;
}
