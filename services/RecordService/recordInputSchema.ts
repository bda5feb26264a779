import * as z from 'zod';
import {idSchema, localDateSchema, memoSchema, photoCountSchema} from '@/contract/fields';
import {getToday} from '@/utils/date/localDate';
import {cleanOptionalText} from '@/utils/text/cleanText';

export const recordInputSchema = z.object({
  date: localDateSchema,
  performerId: idSchema,
  count: photoCountSchema,
  categoryId: idSchema.nullable(),
  memo: z.string().nullable().transform(cleanOptionalText).pipe(memoSchema),
});

export type RecordInput = z.infer<typeof recordInputSchema>;

/** An edit may keep `storedDate`, which is after today when the record was logged in a time zone further east. */
export function isDateAllowed(date: string, storedDate: string | null): boolean {
  return date <= getToday() || date === storedDate;
}
