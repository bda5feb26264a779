import {isThisYear} from 'date-fns/isThisYear';
import type {Timestamp} from '@/contract/fields';
import {useDateFormatter} from '@/hooks/useDateFormatter';

export function useTimestampFormatter(): (timestamp: Timestamp) => string {
  const formatDate = useDateFormatter();
  return (timestamp) => formatDate(timestamp, isThisYear(timestamp) ? 'monthDayTime' : 'yearMonthDayTime');
}
