import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 60_000;

/** Returns the time, updated once a minute. */
export function useClock(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
