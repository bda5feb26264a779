import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`condition stayed false for ${TIMEOUT_MS} ms: ${condition}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
