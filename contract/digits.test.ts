import { normalizeDigits } from './digits';

it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('converts %s to ASCII digits', (digits) => {
  expect(normalizeDigits(digits)).toBe('0123456789');
});

it('keeps the other characters', () => {
  expect(normalizeDigits('صفحة ٢٠ of 604')).toBe('صفحة 20 of 604');
});
