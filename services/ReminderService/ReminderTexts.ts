import type {YearMonth} from '@/utils/date/yearMonth';
import type {ReminderKind} from './reminder';

/** The translated text of the reminders. It is read again at each rescheduling. */
export interface ReminderTexts {
  /** The name of the Android notification channel, which the system settings show. */
  getChannelName(): string;
  getTitle(kind: ReminderKind, month: YearMonth): string;
  getBody(kind: ReminderKind, month: YearMonth): string;
}
