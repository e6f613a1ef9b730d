import fc from 'fast-check';

import { PRAYERS } from '@/lib/prayer-times';
import { countDaysBetween } from '@/lib/time';

import {
  calculateDayValue,
  countOutcomes,
  findMostMissedPrayer,
  listEarlierWeeks,
  MIN_PERCENT_BY_GRADE,
  summarizeDays,
  summarizeWeek,
} from '.';

const WEEK_START = '2027-01-02';
const WEEK_END = '2027-01-08';
const STATUSES_BY_CODE = { M: 'mosque', H: 'home', x: 'missed' };

/** `logs` has one character for each prayer from Fajr of `WEEK_START`: see `STATUSES_BY_CODE`. `-` is unlogged. */
function createInput(logs, overrides = {}) {
  const codes = logs.replaceAll(' ', '');
  return {
    getStatus: (date, prayer) =>
      STATUSES_BY_CODE[codes[countDaysBetween(WEEK_START, date) * PRAYERS.length + PRAYERS.indexOf(prayer)]],
    today: '2027-01-10',
    currentPrayer: { date: '2027-01-10', prayer: 'dhuhr' },
    firstUseDate: '2027-01-01',
    skippedDates: [],
    excusedPeriods: [],
    ...overrides,
  };
}

const createPeriod = (firstDate, lastDate, firstPrayer = 'fajr') => ({
  start: { date: firstDate, prayer: firstPrayer },
  end: { date: lastDate, prayer: 'isha' },
});
const getFirstDayOverrides = (prayer) => ({ today: WEEK_START, currentPrayer: { date: WEEK_START, prayer } });
const gradeWeek = (logs, overrides) => summarizeWeek(createInput(logs, overrides), WEEK_START, false);
const listDays = (logs, overrides) => summarizeDays(createInput(logs, overrides), WEEK_START, WEEK_END);

describe('summarizeWeek', () => {
  it.each([
    { grade: 'A', percent: 95, mosqueCount: 10, homeCount: 10 },
    { grade: 'B', percent: 94, mosqueCount: 9, homeCount: 11 },
    { grade: 'B', percent: 85, mosqueCount: 8, homeCount: 10 },
    { grade: 'C', percent: 84, mosqueCount: 7, homeCount: 11 },
    { grade: 'C', percent: 70, mosqueCount: 5, homeCount: 10 },
    { grade: 'D', percent: 69, mosqueCount: 4, homeCount: 11 },
    { grade: 'D', percent: 50, mosqueCount: 1, homeCount: 10 },
    { grade: 'E', percent: 49, mosqueCount: 0, homeCount: 11 },
  ])(
    'gives $grade and $percent% for $mosqueCount mosque and $homeCount home of 20 due',
    ({ grade, percent, mosqueCount, homeCount }) => {
      const logs = 'M'.repeat(mosqueCount) + 'H'.repeat(homeCount);
      const excusedPeriods = [createPeriod('2027-01-06', WEEK_END)];
      expect(gradeWeek(logs, { excusedPeriods }).result).toEqual({ grade, percent });
    },
  );

  it('never gives a percentage that contradicts the grade', () => {
    const maxPercentByGrade = { A: 100, B: 94, C: 84, D: 69, E: 49 };
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...'MMMHHHx-'), { minLength: 35, maxLength: 35 }), (codes) => {
        const { grade, percent } = gradeWeek(codes.join('')).result;
        return percent >= MIN_PERCENT_BY_GRADE[grade] && percent <= maxPercentByGrade[grade];
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  it('grades a finished week out of 35', () => {
    expect(gradeWeek('MMMMM')).toMatchObject({
      isCurrent: false,
      counts: { due: 35 },
      result: { percent: 14 },
    });
  });

  it('does not count an unlogged prayer as missed', () => {
    expect(gradeWeek('x').counts).toMatchObject({ missed: 1, unlogged: 34 });
  });

  it.each([
    [false, { grade: 'B', percent: 90 }],
    [true, { grade: 'A', percent: 100 }],
  ])('grades a week at home with countsHomeInFull=%s', (countsHomeInFull, expected) => {
    expect(summarizeWeek(createInput('H'.repeat(35)), WEEK_START, countsHomeInFull).result).toEqual(expected);
  });

  it('runs from Saturday to Friday', () => {
    expect(summarizeWeek(createInput(''), WEEK_END, false)).toMatchObject({
      startDate: WEEK_START,
      endDate: WEEK_END,
    });
  });

  it.each([
    ['the current prayer is unlogged', 'M', 'dhuhr', 1],
    ['the current prayer is logged', 'MM', 'dhuhr', 2],
    ['the prayer after an unlogged one has begun', 'M', 'asr', 2],
  ])('counts the prayers due so far when %s', (_, logs, prayer, expectedDueCount) => {
    expect(gradeWeek(logs, getFirstDayOverrides(prayer)).counts.due).toBe(expectedDueCount);
  });

  it('keeps an unlogged Isha pending after midnight', () => {
    expect(gradeWeek('MMMM', { ...getFirstDayOverrides('isha'), today: '2027-01-03' }).counts.due).toBe(4);
  });

  it('has no result before a prayer is due', () => {
    expect(gradeWeek('', getFirstDayOverrides('fajr')).result).toBeNull();
  });

  it('leaves out unlogged prayers before firstUseDate', () => {
    expect(gradeWeek('', { firstUseDate: '2027-01-07' }).counts.due).toBe(5);
  });

  it('leaves out the prayers of firstUseDate that precede its first log', () => {
    const { result } = gradeWeek('----M', { ...getFirstDayOverrides('isha'), firstUseDate: WEEK_START });
    expect(result).toEqual({ grade: 'A', percent: 100 });
  });

  it('counts the unlogged prayers of firstUseDate that follow its first log', () => {
    expect(
      gradeWeek('-M', { ...getFirstDayOverrides('isha'), firstUseDate: WEEK_START }).counts.unlogged,
    ).toBe(2);
  });

  it('counts prayers that were backfilled before firstUseDate', () => {
    expect(gradeWeek('Mx', { firstUseDate: '2027-01-07' }).counts).toMatchObject({
      due: 7,
      mosque: 1,
      missed: 1,
    });
  });

  it('leaves out unlogged prayers on a skipped date', () => {
    expect(gradeWeek('MM', { skippedDates: [WEEK_START] }).counts.due).toBe(32);
  });

  it('leaves out excused prayers even when they are logged', () => {
    const excusedPeriods = [createPeriod(WEEK_START, WEEK_END, 'asr')];
    expect(gradeWeek('MMxxx xMH', { excusedPeriods }).result).toEqual({ grade: 'A', percent: 100 });
  });
});

describe('calculateDayValue', () => {
  it.each([
    ['a day at home', 'HHHHH', {}, 1],
    ['a partly prayed day', 'MHx--', {}, 0.4],
    ['an unlogged day', '', {}, 0],
    ['a day before first use', '', { firstUseDate: WEEK_END }, 'untracked'],
    ['a day in progress with no log', '', getFirstDayOverrides('asr'), 'untracked'],
    ['a day in progress with a log', 'M', getFirstDayOverrides('asr'), 0.5],
    ['an excused day', '', { excusedPeriods: [createPeriod(WEEK_START, WEEK_START)] }, 'excused'],
    ['a partly excused day', 'MM', { excusedPeriods: [createPeriod(WEEK_START, WEEK_START, 'asr')] }, 1],
  ])('gives the value of %s', (_, logs, overrides, expected) => {
    expect(calculateDayValue(listDays(logs, overrides)[0])).toBe(expected);
  });
});

describe('findMostMissedPrayer', () => {
  it('returns the prayer with the most missed logs', () => {
    expect(findMostMissedPrayer(listDays('xMMMx MMMMx'))).toEqual({ prayer: 'isha', missedCount: 2 });
  });

  it('returns the earliest prayer of the day on a tie', () => {
    expect(findMostMissedPrayer(listDays('MMMMx MMxMM MMMxM')).prayer).toBe('asr');
  });

  it('returns null when prayers are only unlogged', () => {
    expect(findMostMissedPrayer(listDays('M---M'))).toBeNull();
  });

  it('ignores a missed prayer in an excused period', () => {
    expect(
      findMostMissedPrayer(listDays('x', { excusedPeriods: [createPeriod(WEEK_START, WEEK_START)] })),
    ).toBeNull();
  });
});

it('counts the outcomes of one prayer', () => {
  expect(countOutcomes(listDays('MHHHH HMMMM xMMMM'), ['fajr'])).toMatchObject({
    mosque: 1,
    home: 1,
    missed: 1,
    unlogged: 4,
  });
});

describe('listEarlierWeeks', () => {
  it.each([
    ['is empty in the first week', '', '2027-01-09', []],
    ['lists the newest week first', '', '2026-12-31', [WEEK_START, '2026-12-26']],
    ['includes a week that was backfilled before first use', 'M', '2027-01-09', [WEEK_START]],
  ])('%s', (_, logs, firstUseDate, expected) => {
    expect(listEarlierWeeks(createInput(logs, { firstUseDate }), '2026-12-01')).toEqual(expected);
  });
});
