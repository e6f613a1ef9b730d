import { execFileSync } from 'node:child_process';

// Jest cannot change the zone of its own process, so the calculation runs in a child process.
const SCRIPT = `
  const { createPrayerSchedule, DEFAULT_PRAYER_SETTINGS, findCurrentPrayer } = require('./index.ts');
  const losAngeles = { lat: 34.0522, lng: -118.2437, tz: 'America/Los_Angeles' };
  const schedule = createPrayerSchedule(losAngeles, { ...DEFAULT_PRAYER_SETTINGS, methodId: 7 });
  const { date } = findCurrentPrayer(schedule, Date.parse('2027-03-10T22:00Z'));
  console.log(JSON.stringify({ date, fajr: schedule.getTimes(date).fajr }));
`;

it.each(['Asia/Jakarta', 'Pacific/Kiritimati'])(
  'gives the times of Los Angeles on a device set to %s',
  (deviceTimeZone) => {
    const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', SCRIPT], {
      cwd: __dirname,
      env: { ...process.env, TZ: deviceTimeZone },
      encoding: 'utf8',
    });
    expect(JSON.parse(output)).toEqual({ date: '2027-03-10', fajr: Date.parse('2027-03-10T05:02-08:00') });
  },
);
