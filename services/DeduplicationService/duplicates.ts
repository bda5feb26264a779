import type {Entity, Performer} from '@/contract/models';
import {normalizeName} from '@/utils/text/normalizeName';

export interface PerformerPair {
  localPerformer: Performer;
  backupPerformer: Performer;
}

/** Orders by `createdAt`, then by `id`. Deduplication keeps the first row, so every phone keeps the same one. */
export function compareByCreation(left: Entity, right: Entity): number {
  return Date.parse(left.createdAt) - Date.parse(right.createdAt) || (left.id < right.id ? -1 : 1);
}

/** Finds another performer with the same normalized name and an equal group or, failing that, an empty one. */
export function findDuplicateAmong(performer: Performer, candidates: Performer[]): Performer | null {
  const getGroupKey = ({group}: Performer): string => normalizeName(group ?? '');
  const nameKey = normalizeName(performer.name);
  const groupKey = getGroupKey(performer);
  const namesakes = candidates
    .filter((candidate) => candidate.id !== performer.id && normalizeName(candidate.name) === nameKey)
    .sort(compareByCreation);
  return (
    namesakes.find((namesake) => getGroupKey(namesake) === groupKey) ??
    namesakes.find((namesake) => groupKey === '' || getGroupKey(namesake) === '') ??
    null
  );
}

/** Each performer is in at most one pair, so combining one pair leaves the others valid. */
export function pairDuplicates(localPerformers: Performer[], backupPerformers: Performer[]): PerformerPair[] {
  const pairs: PerformerPair[] = [];
  let unpairedPerformers = backupPerformers;
  for (const localPerformer of localPerformers) {
    const backupPerformer = findDuplicateAmong(localPerformer, unpairedPerformers);
    if (backupPerformer !== null) {
      pairs.push({localPerformer, backupPerformer});
      unpairedPerformers = unpairedPerformers.filter((performer) => performer !== backupPerformer);
    }
  }
  return pairs;
}
