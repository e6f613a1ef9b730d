import type { Settings } from '@/lib/settings';

export type SystemService = {
  /** Returns the device's IANA time zone. */
  getTimeZone: () => string;
  uses24HourClock: () => boolean;
  /** Returns a random UUID. */
  createId: () => string;
  /** Applies `theme` to what the OS draws for the app: the keyboard, the share sheet and dialogs. */
  setTheme: (theme: Settings['theme']) => void;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
};
