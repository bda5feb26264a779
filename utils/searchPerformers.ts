import type {Performer} from '@/contract/models';
import {toSearchKey} from './text/toSearchKey';

/** Keeps the performers whose name or group contains each word of `query`. */
export function searchPerformers<Row extends Performer>(performers: Row[], query: string): Row[] {
  if (query.trim() === '') {
    return performers;
  }
  const wordKeys = query.split(/\s+/).map(toSearchKey);
  return performers.filter((performer) => {
    const nameKey = toSearchKey(performer.name);
    const groupKey = toSearchKey(performer.group ?? '');
    return wordKeys.every((wordKey) => nameKey.includes(wordKey) || groupKey.includes(wordKey));
  });
}
