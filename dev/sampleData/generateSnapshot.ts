import type {Category, Entity, Performer, PhotoRecord} from '@/contract/models';
import {SNAPSHOT_FORMAT_VERSION, type Snapshot} from '@/contract/snapshot';
import {SORT_ORDER_STEP} from '@/services/PerformerService/sortOrder';
import {toLocalDate} from '@/utils/date/localDate';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import {CATEGORY_NAMES, MEMOS, PERFORMER_PROFILES} from './sampleNames';

interface SampleOptions {
  recordCount: number;
  /** The records lie within this many days before `lastDay`. */
  dayCount: number;
  lastDay?: Date;
  seed: number;
}

const RECORDS_PER_EVENT = 3;
const FREQUENT_PERFORMER_COUNT = 7;

/** A Lehmer generator: returns a function that yields a reproducible number in (0, 1) on each call. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => (state = (state * 48271) % modulus) / modulus;
}

function createEntity(id: string, createdAt: Date): Entity {
  return {id, createdAt: createdAt.toISOString(), updatedAt: createdAt.toISOString(), deletedAt: null};
}

/** Generates a log like a real one: three records an event, mostly of one photo, and a few frequent performers. */
export function generateSnapshot({recordCount, dayCount, lastDay = new Date(), seed}: SampleOptions): Snapshot {
  const getRandom = createRandom(seed);
  // A larger exponent favors the first indexes more.
  const pickIndex = (length: number, exponent: number): number => Math.floor(getRandom() ** exponent * length);
  // Without a time of day, two snapshots generated on one day are equal.
  const endDate = startOfDay(lastDay);
  const firstDay = subDays(endDate, dayCount);
  const eventCount = Math.ceil(recordCount / RECORDS_PER_EVENT);

  const performers: Performer[] = PERFORMER_PROFILES.map((profile, index) => ({
    ...createEntity(`performer-${index}`, firstDay),
    ...profile,
    sortOrder: (index + 1) * SORT_ORDER_STEP,
  }));
  const categories: Category[] = CATEGORY_NAMES.map((name, index) => ({
    ...createEntity(`category-${index}`, firstDay),
    name,
    sortOrder: index,
  }));

  const records: PhotoRecord[] = [];
  for (let eventIndex = 0; eventIndex < eventCount; eventIndex++) {
    const daysAgo = eventIndex === 0 ? 0 : Math.floor(((eventIndex + getRandom()) * dayCount) / eventCount);
    const eventDate = subDays(endDate, daysAgo);
    const categoryId = categories[pickIndex(categories.length + 1, 2.5)]?.id ?? null;
    const performerIndexes = new Set<number>();
    while (performerIndexes.size < Math.min(RECORDS_PER_EVENT, recordCount - records.length)) {
      performerIndexes.add(
        getRandom() < 0.7 ? pickIndex(FREQUENT_PERFORMER_COUNT, 1.8) : pickIndex(performers.length, 1),
      );
    }
    for (const performerIndex of performerIndexes) {
      const isFavorite = performerIndex < 2;
      records.push({
        // As long as a UUID, so that a snapshot has a realistic size.
        ...createEntity(
          `record-${seed}-${records.length}`.padStart(36, '0'),
          new Date(eventDate.getTime() - performerIndex - 1),
        ),
        date: toLocalDate(eventDate),
        performerId: `performer-${performerIndex}`,
        count: getRandom() < (isFavorite ? 0.4 : 0.09) ? 2 + pickIndex(6, 4) : 1,
        categoryId,
        memo: getRandom() < 0.12 ? (MEMOS[pickIndex(MEMOS.length, 1)] ?? null) : null,
      });
    }
  }

  const settings = {weekStart: 'sun', lastPerformerId: null} as const;
  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    performers,
    categories,
    records: records.reverse(),
    tombstones: [],
    settings,
  };
}
