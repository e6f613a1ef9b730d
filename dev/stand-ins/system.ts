import type { SystemService } from '@/services/system';

export type SystemStandIn = SystemService & {
  timeZone: string;
  is24HourClock: boolean;
  openSettingsCount: number;
};

export function createSystemStandIn(): SystemStandIn {
  const standIn: SystemStandIn = {
    timeZone: 'Asia/Riyadh',
    is24HourClock: false,
    openSettingsCount: 0,
    getTimeZone: () => standIn.timeZone,
    uses24HourClock: () => standIn.is24HourClock,
    createId: () => crypto.randomUUID(),
    setTheme: () => undefined,
    openSettings: async () => {
      standIn.openSettingsCount += 1;
    },
  };
  return standIn;
}
