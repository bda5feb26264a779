import * as z from 'zod';
import type {YearMonth} from '@/utils/date/yearMonth';

export const REMINDER_KINDS = ['monthEnd', 'monthStart'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  kind: ReminderKind;
  /** The month that the reminder is about. A `monthStart` reminder is delivered on day 1 of the following month. */
  month: YearMonth;
}

const ID_SEPARATOR = ':';
const idPartsSchema = z.tuple([z.enum(REMINDER_KINDS), z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/)]);

export function toNotificationId({kind, month}: Reminder): string {
  return [kind, month].join(ID_SEPARATOR);
}

/** Returns `null` when `notificationId` does not identify a reminder. */
export function parseNotificationId(notificationId: string): Reminder | null {
  const result = idPartsSchema.safeParse(notificationId.split(ID_SEPARATOR));
  if (!result.success) {
    return null;
  }
  const [kind, month] = result.data;
  return {kind, month};
}
