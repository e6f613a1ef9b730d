import { createFormatter } from './formatter';

const OPTIONS = {
  language: 'en',
  digits: 'arabicIndic',
  hijriAdjust: 0,
  timeZone: 'Asia/Riyadh',
  uses24HourClock: false,
};
const AFTER_MIDNIGHT = Date.parse('2027-01-10T00:05:00+03:00');
const english = createFormatter(OPTIONS);
const arabic = createFormatter({ ...OPTIONS, language: 'ar' });

it('formats a time on the 12-hour clock in the saved time zone', () => {
  expect(english.formatTime(AFTER_MIDNIGHT)).toBe('12:05 AM');
});

it('formats a time on the 24-hour clock', () => {
  expect(createFormatter({ ...OPTIONS, uses24HourClock: true }).formatTime(AFTER_MIDNIGHT)).toBe('00:05');
});

it('uses Arabic-Indic digits in Arabic', () => {
  expect(arabic.formatDate('2027-01-10', 'full')).toBe('١٠\u00a0يناير ٢٠٢٧');
});

it('uses Western digits in Arabic messages when they are chosen', () => {
  const { t } = createFormatter({ ...OPTIONS, language: 'ar', digits: 'western' });
  expect(t('common.dayCount', { count: 5 })).toBe('5 أيام');
});

it('leaves the digits of an interpolated string unchanged', () => {
  expect(arabic.t('common.increase', { name: 'user_1' })).toBe('زيادة: user_1');
});

it('rounds a countdown up, so that it reaches zero at the prayer', () => {
  expect(english.formatDuration(3_599_001)).toBe('1:00:00');
});

it('applies the Hijri adjustment', () => {
  expect(createFormatter({ ...OPTIONS, hijriAdjust: 1 }).formatHijriDate('2025-12-07')).toBe(
    '17\u00a0Jumada II 1447',
  );
});

it.each([
  ['2027-01-09', 'Yesterday'],
  ['2027-01-04', 'Monday'],
  ['2027-01-03', '3\u00a0January'],
  ['2026-12-31', '31\u00a0December 2026'],
])('names %s relative to 2027-01-10', (date, expectedText) => {
  expect(english.formatRelativeDate(date, '2027-01-10')).toBe(expectedText);
});
