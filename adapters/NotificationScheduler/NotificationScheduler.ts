import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import type {
  ExactAlarmPermission,
  LocalNotification,
  NotificationPermission,
  NotificationTapListener,
  Scheduler,
} from '@/types/dependencies/Scheduler';

const CHANNEL_ID = 'reminders';

function createTrigger(date: Date): Notifications.SchedulableNotificationTriggerInput {
  if (Platform.OS === 'android') {
    return {type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID};
  }
  // iOS converts a DATE trigger to a time interval, which ignores later changes to the clock and the time zone.
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** An Android user can turn the channel off while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Sets no foreground handler: by default, expo-notifications shows the banner and plays the sound. */
export class NotificationScheduler implements Scheduler {
  private lastTapKey: string | null = null;

  async registerChannel(name: string): Promise<void> {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }

  async scheduleNotification({id, date, title, body}: LocalNotification): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {title, body},
      trigger: createTrigger(date),
    });
  }

  cancelAllNotifications(): Promise<void> {
    return Notifications.cancelAllScheduledNotificationsAsync();
  }

  async getPermission(): Promise<NotificationPermission> {
    // On Android 13 and later, `status` is DENIED before any prompt, and `granted` omits areNotificationsEnabled().
    const {status, canAskAgain} = await Notifications.getPermissionsAsync();
    if (status !== Notifications.PermissionStatus.GRANTED) {
      return canAskAgain ? 'undetermined' : 'denied';
    }
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  }

  async requestPermission(): Promise<NotificationPermission> {
    await Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}});
    return this.getPermission();
  }

  async getExactAlarmPermission(): Promise<ExactAlarmPermission> {
    const {granted, canAskAgain} = await Notifications.getExactAlarmPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'denied' : 'unavailable';
  }

  async requestExactAlarmPermission(): Promise<void> {
    await Notifications.requestExactAlarmPermissionsAsync();
  }

  addTapListener(listener: NotificationTapListener): () => void {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      this.reportTap(response, listener),
    );
    const unreportedResponse = Notifications.getLastNotificationResponse();
    if (unreportedResponse) {
      this.reportTap(unreportedResponse, listener);
    }
    return () => subscription.remove();
  }

  private reportTap({notification}: Notifications.NotificationResponse, listener: NotificationTapListener): void {
    Notifications.clearLastNotificationResponse();
    // The native module stores a response before it emits the event, so a tap during startup can arrive both ways.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey !== this.lastTapKey) {
      this.lastTapKey = tapKey;
      listener(notification.request.identifier);
    }
  }
}
