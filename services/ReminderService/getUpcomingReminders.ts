import {parseISO} from 'date-fns/parseISO';
import type {LocalDate} from '@/contract/fields';
import {toLocalDate} from '@/utils/date/localDate';
import {getMonthRange, shiftMonth, toYearMonth} from '@/utils/date/yearMonth';
import type {Reminder, ReminderKind} from './reminder';

const SCHEDULED_MONTH_COUNT = 12;

interface UpcomingReminder extends Reminder {
  date: Date;
}

function getDeliveryDay({kind, month}: Reminder): LocalDate {
  return kind === 'monthEnd' ? getMonthRange(month).end : getMonthRange(shiftMonth(month, 1)).start;
}

/** Returns the next 12 reminders of `kind` after `now`. `time` is HH:mm in the device time zone. */
export function getUpcomingReminders(kind: ReminderKind, time: string, now: Date): UpcomingReminder[] {
  const reminders: UpcomingReminder[] = [];
  // On day 1, the monthStart reminder about the previous month can still be pending.
  let month = shiftMonth(toYearMonth(toLocalDate(now)), -1);
  while (reminders.length < SCHEDULED_MONTH_COUNT) {
    const date = parseISO(`${getDeliveryDay({kind, month})}T${time}`);
    const isPast = date <= now;
    if (!isPast) {
      reminders.push({kind, month, date});
    }
    month = shiftMonth(month, 1);
  }
  return reminders;
}
