import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** The current time, renewed each minute, for a relative time that stays on screen. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
