import {Mutex} from 'async-mutex';
import {subHours} from 'date-fns/subHours';
import type {SettingsService} from '@/services/SettingsService/SettingsService';
import type {LocalNotification, Scheduler} from '@/types/dependencies/Scheduler';
import {getUpcomingReminders} from './getUpcomingReminders';
import {parseNotificationId, REMINDER_KINDS, toNotificationId, type Reminder, type ReminderKind} from './reminder';
import type {ReminderTexts} from './ReminderTexts';

interface ReminderStatus {
  /** The permission was refused or revoked, and has not been granted since. */
  areNotificationsBlocked: boolean;
  /** A reminder is enabled, and Android can deliver it late until the exact-alarm permission is granted. */
  canRequestExactAlarm: boolean;
}

/** Keeps the scheduled notifications in sync with the reminder settings. Calls take effect in call order. */
export class ReminderService {
  private readonly mutex = new Mutex();
  // Android reports `undetermined` after a first refusal or a revocation, the same as before any prompt.
  private wasPermissionRefused = false;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly settingsService: SettingsService,
    private readonly texts: ReminderTexts,
  ) {}

  getStatus(): Promise<ReminderStatus> {
    return this.mutex.runExclusive(async () => {
      const permission = await this.scheduler.getPermission();
      const exactAlarmPermission = await this.scheduler.getExactAlarmPermission();
      return {
        areNotificationsBlocked:
          permission === 'denied' || (permission === 'undetermined' && this.wasPermissionRefused),
        canRequestExactAlarm: exactAlarmPermission === 'denied' && this.getEnabledKinds().length > 0,
      };
    });
  }

  /** Enabling requests the notification permission. The reminder stays disabled when the permission is refused. */
  setReminderEnabled(kind: ReminderKind, isEnabled: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const shouldEnable = isEnabled && (await this.requestPermission());
      await this.settingsService.updateSettings('reminders', {[`${kind}Enabled`]: shouldEnable});
      await this.syncNotifications();
    });
  }

  /** `time` is HH:mm. */
  setReminderTime(kind: ReminderKind, time: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.settingsService.updateSettings('reminders', {[`${kind}Time`]: time});
      await this.syncNotifications();
    });
  }

  /** Never prompts. Disables both reminders when the notification permission was revoked. */
  rescheduleReminders(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.disableRemindersIfRevoked();
      if (!(await this.isLateDeliveryPossible())) {
        await this.syncNotifications();
      }
    });
  }

  async requestExactAlarmPermission(): Promise<void> {
    await this.scheduler.requestExactAlarmPermission();
    // An alarm that was set without the permission stays inexact.
    await this.rescheduleReminders();
  }

  /** Reports the tap that launched the app synchronously, once. Returns a function that removes `listener`. */
  addTapListener(listener: (reminder: Reminder) => void): () => void {
    return this.scheduler.addTapListener((notificationId) => {
      const reminder = parseNotificationId(notificationId);
      if (reminder) {
        listener(reminder);
      }
    });
  }

  private async requestPermission(): Promise<boolean> {
    await this.scheduler.registerChannel(this.texts.getChannelName());
    const isGranted = (await this.scheduler.requestPermission()) === 'granted';
    this.wasPermissionRefused = !isGranted;
    return isGranted;
  }

  private async syncNotifications(): Promise<void> {
    await this.disableRemindersIfRevoked();
    await this.scheduler.registerChannel(this.texts.getChannelName());
    const notifications = this.getEnabledKinds().flatMap((kind) => this.createNotifications(kind));
    await this.scheduler.cancelAllNotifications();
    // Sequential, so that a rejection leaves no call in flight after the mutex is released.
    for (const notification of notifications) {
      await this.scheduler.scheduleNotification(notification);
    }
    await this.settingsService.updateSettings('reminders', {scheduledIds: notifications.map(({id}) => id)});
  }

  /** Without exact alarms, Android can deliver a reminder up to an hour late, and rescheduling would cancel it. */
  private async isLateDeliveryPossible(): Promise<boolean> {
    const {reminders} = this.settingsService.getSettings();
    const now = new Date();
    const hasRecentReminder = this.getEnabledKinds()
      .flatMap((kind) => getUpcomingReminders(kind, reminders[`${kind}Time`], subHours(now, 1)))
      .some((reminder) => reminder.date <= now && reminders.scheduledIds.includes(toNotificationId(reminder)));
    return hasRecentReminder && (await this.scheduler.getExactAlarmPermission()) !== 'granted';
  }

  private async disableRemindersIfRevoked(): Promise<void> {
    if (this.getEnabledKinds().length === 0 || (await this.scheduler.getPermission()) === 'granted') {
      return;
    }
    this.wasPermissionRefused = true;
    await this.settingsService.updateSettings('reminders', {monthEndEnabled: false, monthStartEnabled: false});
  }

  private getEnabledKinds(): ReminderKind[] {
    const {reminders} = this.settingsService.getSettings();
    return REMINDER_KINDS.filter((kind) => reminders[`${kind}Enabled`]);
  }

  private createNotifications(kind: ReminderKind): LocalNotification[] {
    const time = this.settingsService.getSettings().reminders[`${kind}Time`];
    return getUpcomingReminders(kind, time, new Date()).map((reminder) => ({
      id: toNotificationId(reminder),
      date: reminder.date,
      title: this.texts.getTitle(kind, reminder.month),
      body: this.texts.getBody(kind, reminder.month),
    }));
  }
}
