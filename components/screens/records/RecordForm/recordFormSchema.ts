import * as z from 'zod';
import {recordInputSchema} from '@/services/RecordService/recordInputSchema';

/** Returns `NaN` unless `text` consists of ASCII or full-width digits, with optional whitespace around them. */
export function parseCountText(text: string): number {
  const digits = text.trim();
  return /^[0-9０-９]+$/.test(digits) ? Number(digits.normalize('NFKC')) : NaN;
}

/** The fields that the user types. The date, the performer and the category are picked from valid options. */
export const recordFormSchema = z.object({
  count: z.string().transform(parseCountText).pipe(recordInputSchema.shape.count),
  memo: recordInputSchema.shape.memo,
});
