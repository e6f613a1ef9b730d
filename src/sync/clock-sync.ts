import { MINUTE_MS } from '@/lib/time';
import { refreshClock } from '@/stores/clock-store';

import { subscribeToForeground } from './app-state';

/** Refreshes the clock store at the start of each minute and on returning to the foreground. */
export function startClockSync(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advanceClock(): void {
    clearTimeout(timer);
    refreshClock();
    timer = setTimeout(advanceClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  advanceClock();
  const unsubscribe = subscribeToForeground(advanceClock);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
