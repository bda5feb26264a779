import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {LocalDate} from '@/contract/fields';
import {getToday} from '@/utils/date/localDate';

const POLL_INTERVAL_MS = 1000;

// Polling covers midnight, a changed clock and a changed time zone alike.
function subscribeToDate(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDate, getToday);
}
