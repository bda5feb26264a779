import type {Performer} from '@/contract/models';
import {normalizeName} from '@/utils/text/normalizeName';

const MAX_CHIP_COUNT = 6;

/** Returns the first six of `performers`. A selected performer beyond them replaces the sixth. */
export function selectChipPerformers(performers: Performer[], selectedId: string): Performer[] {
  const selected = performers.slice(MAX_CHIP_COUNT).find((performer) => performer.id === selectedId);
  return selected ? [...performers.slice(0, MAX_CHIP_COUNT - 1), selected] : performers.slice(0, MAX_CHIP_COUNT);
}

/** Returns the performers whose normalized name occurs more than once. */
export function findNamesakes(performers: Performer[]): Performer[] {
  const names = performers.map((performer) => normalizeName(performer.name));
  const isRepeated = names.map((name) => names.indexOf(name) !== names.lastIndexOf(name));
  return performers.filter((_, index) => isRepeated[index]);
}
