import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, and renders again every intervalMs. */
export function useCurrentTime(intervalMs = 60_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return now;
}
