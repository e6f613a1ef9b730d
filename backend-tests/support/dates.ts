import { addDays, getLocalDate } from '@/lib/time';

/** Returns the fixed-offset zone in which it is now `localHour` o'clock, for a `localHour` of 0 to 23. */
function getZoneAtHour(localHour: number) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** The test users' zone. It is noon there, so that no test crosses midnight. */
export const TIME_ZONE = getZoneAtHour(12);

export function getDate(dayOffset = 0, timeZone = TIME_ZONE) {
  return addDays(getLocalDate(Date.now(), timeZone), dayOffset);
}
