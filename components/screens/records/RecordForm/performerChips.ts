import type {Performer} from '@/contract/models';
import {normalizeName} from '@/utils/text/normalizeName';

const MAX_CHIP_COUNT = 6;

/** Returns the first six of `performers`. A selected performer beyond them replaces the sixth. */
export function selectChipPerformers(performers: Performer[], selectedId: string): Performer[] {
  const selected = performers.slice(MAX_CHIP_COUNT).find((performer) => performer.id === selectedId);
  return selected ? [...performers.slice(0, MAX_CHIP_COUNT - 1), selected] : performers.slice(0, MAX_CHIP_COUNT);
}

export function hasNamesake(performer: Performer, performers: Performer[]): boolean {
  const name = normalizeName(performer.name);
  return performers.some((other) => other.id !== performer.id && normalizeName(other.name) === name);
}
