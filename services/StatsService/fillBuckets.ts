import {toDayOfMonth} from '@/utils/date/localDate';
import {shiftMonth, toYear, toYearMonth, type DateRange} from '@/utils/date/yearMonth';
import {formatTwoDigits} from '@/utils/formatNumber';
import type {Bucket, BucketUnit} from './types';

function listBucketKeys({start, end}: DateRange, unit: BucketUnit): string[] {
  const keys: string[] = [];
  if (unit === 'day') {
    for (let day = toDayOfMonth(start); day <= toDayOfMonth(end); day++) {
      keys.push(`${toYearMonth(start)}-${formatTwoDigits(day)}`);
    }
  } else if (unit === 'month') {
    for (let month = toYearMonth(start); month <= toYearMonth(end); month = shiftMonth(month, 1)) {
      keys.push(month);
    }
  } else {
    for (let year = toYear(start); year <= toYear(end); year++) {
      keys.push(String(year));
    }
  }
  return keys;
}

/** Returns one bucket for each `unit` of `range`, with 0 where `buckets` has none. A range of days lies in one month. */
export function fillBuckets(buckets: Bucket[], range: DateRange, unit: BucketUnit): Bucket[] {
  const photoCounts = new Map(buckets.map((bucket) => [bucket.key, bucket.photoCount]));
  return listBucketKeys(range, unit).map((key) => ({key, photoCount: photoCounts.get(key) ?? 0}));
}
