import {useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

class DoubleTapGuard {
  private lastTapTime = -Infinity;

  /** Returns `false` for a tap that follows an accepted one within the double-tap interval. */
  acceptTap(): boolean {
    const now = performance.now();
    if (now - this.lastTapTime <= DOUBLE_TAP_INTERVAL_MS) {
      return false;
    }
    this.lastTapTime = now;
    return true;
  }

  clearLastTap(): void {
    this.lastTapTime = -Infinity;
  }
}

export function useDoubleTapGuard(): DoubleTapGuard {
  const [guard] = useState(() => new DoubleTapGuard());
  return guard;
}
