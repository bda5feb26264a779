import type {
  ExactAlarmPermission,
  LocalNotification,
  NotificationPermission,
  NotificationTapListener,
  Scheduler,
} from '@/types/dependencies/Scheduler';
import type {Overlays} from '../types';

const POLL_INTERVAL_MS = 1000;

/** Shows a due notification as a banner while the page is open. */
export class BrowserScheduler implements Scheduler {
  permission: NotificationPermission = 'granted';
  exactAlarmPermission: ExactAlarmPermission = 'granted';
  private readonly notifications = new Map<string, LocalNotification>();
  private readonly tapListeners = new Set<NotificationTapListener>();

  constructor(private readonly showBanner: Overlays['showBanner']) {
    setInterval(() => this.deliverDueNotifications(), POLL_INTERVAL_MS);
  }

  // Only Android has notification channels.
  async registerChannel(): Promise<void> {}

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.notifications.set(notification.id, notification);
  }

  async cancelAllNotifications(): Promise<void> {
    this.notifications.clear();
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async getExactAlarmPermission(): Promise<ExactAlarmPermission> {
    return this.exactAlarmPermission;
  }

  async requestExactAlarmPermission(): Promise<void> {
    this.exactAlarmPermission = 'granted';
  }

  addTapListener(listener: NotificationTapListener): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  private deliverDueNotifications(): void {
    for (const {id, date, title, body} of this.notifications.values()) {
      if (date.getTime() <= Date.now()) {
        this.notifications.delete(id);
        this.showBanner({title, body, onPress: () => this.tapListeners.forEach((listener) => listener(id))});
      }
    }
  }
}
