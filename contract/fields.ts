import {countGraphemes} from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_GROUP_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_PERFORMER_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MIN_PHOTO_COUNT,
} from './limits';

// A grapheme can hold any number of combining marks. The longest emoji sequence has 15 UTF-16 code units.
const MAX_CODE_UNITS_PER_GRAPHEME = 32;

function isWithinLength(text: string, maxGraphemeCount: number): boolean {
  if (text.length <= maxGraphemeCount) {
    return true;
  }
  return text.length <= maxGraphemeCount * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxGraphemeCount;
}

export function createTextSchema(maxGraphemeCount: number): z.ZodString {
  return z
    .string()
    .refine((text) => isWithinLength(text, maxGraphemeCount), `must have at most ${maxGraphemeCount} graphemes`);
}

export const idSchema = z.string().min(1).max(64);
/** ISO 8601 in UTC with milliseconds, so string order equals time order. */
export const timestampSchema = z.iso.datetime({precision: 3});
/** A calendar date as YYYY-MM-DD, without a time zone. */
export const localDateSchema = z.iso.date();
export const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
export const photoCountSchema = z.int().min(MIN_PHOTO_COUNT).max(MAX_PHOTO_COUNT);
export const performerNameSchema = createTextSchema(MAX_PERFORMER_NAME_LENGTH).min(1);
export const groupSchema = createTextSchema(MAX_GROUP_LENGTH).nullable();
export const categoryNameSchema = createTextSchema(MAX_CATEGORY_NAME_LENGTH).min(1);
export const memoSchema = createTextSchema(MAX_MEMO_LENGTH).nullable();
export const weekStartSchema = z.enum(['sun', 'mon']);

export type Timestamp = z.infer<typeof timestampSchema>;
export type LocalDate = z.infer<typeof localDateSchema>;
export type WeekStart = z.infer<typeof weekStartSchema>;
