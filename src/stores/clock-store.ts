import { create } from 'zustand';

import { getServices } from '@/services';

type Clock = {
  /** Updated each minute and on returning to the foreground. Actions read `Date.now()` instead. */
  now: number;
  uses24HourClock: boolean;
};

export const useClockStore = create<Clock>(() => ({ now: Date.now(), uses24HourClock: false }));

export function refreshClock(): void {
  useClockStore.setState({ now: Date.now(), uses24HourClock: getServices().system.uses24HourClock() });
}
