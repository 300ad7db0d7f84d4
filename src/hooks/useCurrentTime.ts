import { useEffect, useState } from 'react';

/** Returns the epoch time in milliseconds, updated every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return currentTime;
}
