import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/lib/util/clock';

/** The time to the minute, for wording such as "today" that must not go stale on an open screen. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, MINUTE_MS);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
  return now;
}
