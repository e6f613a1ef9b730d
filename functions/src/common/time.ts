export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns `timeZone` if it is an IANA zone, else `UTC`. The security rules can check only its characters. */
export function resolveTimeZone(timeZone: string): string {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return timeZone;
  } catch {
    return 'UTC';
  }
}

/** Returns the current date in `timeZone` as `YYYY-MM-DD`, which is the short format of the Swedish locale. */
export function getToday(timeZone: string): string {
  return new Date().toLocaleDateString('sv-SE', { timeZone: resolveTimeZone(timeZone) });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
