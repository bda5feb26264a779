import * as fc from 'fast-check';
import {historyArbitrary, runHistory} from '@/test/model/history';

const HISTORY_COUNT = Number(process.env.MODEL_HISTORY_COUNT ?? 30);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + HISTORY_COUNT * 2000;

// Deduplication breaks ties by id, so random ids would make a seed irreproducible.
let mockIdCount = 0;
jest.mock('react-native-uuid', () => ({v4: () => `id-${++mockIdCount}`}));
jest.useFakeTimers();

test(
  `loses no change, returns no deletion and converges in ${HISTORY_COUNT} random histories`,
  async () => {
    const property = fc.asyncProperty(historyArbitrary, (history) => {
      mockIdCount = 0;
      return runHistory(history);
    });

    await fc.assert(property, {numRuns: HISTORY_COUNT, seed: SEED, plugins: [fc.unbiased()]});
  },
  TIMEOUT_MS,
);
