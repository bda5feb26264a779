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

function getGroupKey({group}: Performer): string {
  return normalizeName(group ?? '');
}

function hasEqualGroup(left: Performer, right: Performer): boolean {
  return getGroupKey(left) === getGroupKey(right);
}

function hasEmptyGroup(left: Performer, right: Performer): boolean {
  return getGroupKey(left) === '' || getGroupKey(right) === '';
}

function findNamesake(
  performer: Performer,
  candidates: Performer[],
  matchesGroup: typeof hasEqualGroup,
): Performer | undefined {
  const nameKey = normalizeName(performer.name);
  return candidates
    .filter((candidate) => candidate.id !== performer.id && normalizeName(candidate.name) === nameKey)
    .sort(compareByCreation)
    .find((namesake) => matchesGroup(performer, namesake));
}

/** Finds another performer with the same normalized name and an equal group or, failing that, an empty one. */
export function findDuplicateAmong(performer: Performer, candidates: Performer[]): Performer | null {
  return (
    findNamesake(performer, candidates, hasEqualGroup) ?? findNamesake(performer, candidates, hasEmptyGroup) ?? null
  );
}

/** Pairs equal groups first. Each performer is in at most one pair, so combining one pair leaves the others valid. */
export function pairDuplicates(localPerformers: Performer[], backupPerformers: Performer[]): PerformerPair[] {
  const pairs: PerformerPair[] = [];
  const unpairedLocal = new Set(localPerformers);
  const unpairedBackup = new Set(backupPerformers);
  for (const matchesGroup of [hasEqualGroup, hasEmptyGroup]) {
    for (const localPerformer of unpairedLocal) {
      const backupPerformer = findNamesake(localPerformer, [...unpairedBackup], matchesGroup);
      if (backupPerformer) {
        pairs.push({localPerformer, backupPerformer});
        unpairedLocal.delete(localPerformer);
        unpairedBackup.delete(backupPerformer);
      }
    }
  }
  return pairs;
}
