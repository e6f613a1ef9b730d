import { listDates, listMonths } from './ranges';

it('lists dates including both ends', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

it('lists no dates for a reversed range', () => {
  expect(listDates('2027-01-02', '2027-01-01')).toEqual([]);
});

it('lists the months that a date range overlaps', () => {
  expect(listMonths('2026-11-30', '2027-01-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});
