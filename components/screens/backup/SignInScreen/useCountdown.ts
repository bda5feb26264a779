import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the seconds left and a function that restarts the countdown. Time in the background counts too. */
export function useCountdown(durationSeconds: number): [number, () => void] {
  const [startTimeMs, setStartTimeMs] = useState(() => Date.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const intervalId = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startTimeMs) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [startTimeMs]);

  function restartCountdown(): void {
    setStartTimeMs(Date.now());
    setElapsedSeconds(0);
  }

  return [Math.max(durationSeconds - elapsedSeconds, 0), restartCountdown];
}
