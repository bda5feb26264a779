import type {
  ExactAlarmPermission,
  LocalNotification,
  NotificationPermission,
  NotificationTapListener,
  Scheduler,
} from '@/types/dependencies/Scheduler';

export class FakeScheduler implements Scheduler {
  /** Assign it to simulate a change in the system settings. */
  permission: NotificationPermission = 'undetermined';
  /** The value of `permission` after a prompt. */
  permissionAfterPrompt: NotificationPermission = 'granted';
  promptCount = 0;
  exactAlarmPermission: ExactAlarmPermission = 'granted';
  exactAlarmPermissionAfterRequest: ExactAlarmPermission = 'granted';
  channelName: string | null = null;
  scheduledNotifications: LocalNotification[] = [];

  private readonly tapListeners = new Set<NotificationTapListener>();
  private unreportedTapId: string | null = null;

  async registerChannel(name: string) {
    this.channelName = name;
  }

  async scheduleNotification(notification: LocalNotification) {
    this.scheduledNotifications.push(notification);
  }

  async cancelAllNotifications() {
    this.scheduledNotifications = [];
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.permissionAfterPrompt;
    }
    return this.permission;
  }

  async getExactAlarmPermission() {
    return this.exactAlarmPermission;
  }

  async requestExactAlarmPermission() {
    this.exactAlarmPermission = this.exactAlarmPermissionAfterRequest;
  }

  addTapListener(listener: NotificationTapListener) {
    this.tapListeners.add(listener);
    if (this.unreportedTapId !== null) {
      this.tapNotification(this.unreportedTapId);
    }
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  /** Returns the scheduled notifications whose date is at or before the current time. */
  getDueNotifications() {
    return this.scheduledNotifications.filter(({date}) => date.getTime() <= Date.now());
  }

  /** Without a listener, the tap is reported to the next one, as on a cold start. */
  tapNotification(notificationId: string) {
    this.unreportedTapId = this.tapListeners.size === 0 ? notificationId : null;
    this.tapListeners.forEach((listener) => listener(notificationId));
  }
}
