import { ADHKAR } from '@/content/adhkar';

import { calculateWeekTotals } from './week-totals';

function calculateTotals(records) {
  return calculateWeekTotals('2026-12-26', {
    prayerLogs: [],
    excusedPeriods: [],
    sessions: [],
    covenants: [],
    entries: [],
    ...records,
  });
}

it('counts entries from Saturday to Friday, across the end of a year', () => {
  const entries = ['2026-12-25', '2026-12-26', '2027-01-01', '2027-01-02'].map((date) => ({
    date,
    kind: 'good',
  }));
  expect(calculateTotals({ entries })).toMatchObject({ goodDeeds: 2, shortcomings: 0 });
});

it('does not count a missed prayer', () => {
  const prayerLogs = [
    { date: '2026-12-27', prayer: 'fajr', status: 'missed' },
    { date: '2026-12-27', prayer: 'dhuhr', status: 'mosque' },
    { date: '2026-12-27', prayer: 'asr', status: 'home' },
  ];
  expect(calculateTotals({ prayerLogs }).prayers).toBe(2);
});

it('does not count a logged prayer within an excused period', () => {
  const prayerLogs = ['dhuhr', 'asr'].map((prayer) => ({ date: '2026-12-27', prayer, status: 'home' }));
  const excusedPeriods = [{ start: { date: '2026-12-27', prayer: 'asr' }, end: null }];
  expect(calculateTotals({ prayerLogs, excusedPeriods }).prayers).toBe(1);
});

it('counts only the completed adhkar sets of the week', () => {
  const counts = Object.fromEntries(ADHKAR.morning.map(({ id, target }) => [id, target]));
  const sessions = [
    { date: '2026-12-25', category: 'morning', counts },
    { date: '2026-12-27', category: 'morning', counts },
    { date: '2026-12-28', category: 'morning', counts: {} },
  ];
  expect(calculateTotals({ sessions }).adhkarSets).toBe(1);
});

it('counts only confirmed covenants', () => {
  const covenants = [
    { date: '2026-12-27', confirmedAt: 1 },
    { date: '2026-12-28', confirmedAt: null },
  ];
  expect(calculateTotals({ covenants }).covenants).toBe(1);
});
