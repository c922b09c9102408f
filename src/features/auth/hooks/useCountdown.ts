import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

interface Countdown {
  remainingS: number;
  restart: () => void;
}

/** Counts by the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationS: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedS = Math.max(Math.round((now - startedAt) / SECOND_MS), 0);
  const isRunning = elapsedS < durationS;

  useEffect(() => {
    const timer = isRunning ? setInterval(() => setNow(Date.now()), SECOND_MS) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingS: isRunning ? durationS - elapsedS : 0,
    restart: () => setStartedAt(Date.now()),
  };
}
