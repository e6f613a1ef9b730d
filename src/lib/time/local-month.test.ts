import { addMonths, getMonth } from './local-month';

it('returns the month of a date', () => {
  expect(getMonth('2027-01-31')).toBe('2027-01');
});

it.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
  ['2027-03', -120, '2017-03'],
])('%s plus %i months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});
