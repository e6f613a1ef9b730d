import { createPageInputSchema, dayCountSchema } from './input';

const LIMITS = { previousPage: 100, maxPageCount: 504 };

function listErrors(schema, text) {
  return schema.safeParse(text).error?.issues.map(({ message }) => message);
}

it.each(['20', '٢٠', '۲۰', ' 20 '])('parses %j as 20 pages', (text) => {
  expect(createPageInputSchema('count', LIMITS).parse(text)).toBe(20);
});

it.each([
  ['101', 1],
  ['604', 504],
])('converts end page %s to %i pages', (text, expected) => {
  expect(createPageInputSchema('endPage', LIMITS).parse(text)).toBe(expected);
});

it.each([
  ['count', '', 'empty'],
  ['count', '0', 'belowMinimum'],
  ['count', '−3', 'belowMinimum'],
  ['count', '2.5', 'notInteger'],
  ['count', 'twenty', 'notNumber'],
  ['count', '505', 'aboveRemaining'],
  ['count', '605', 'aboveMaximum'],
  ['endPage', '99', 'alreadyRead'],
  ['endPage', '100', 'alreadyRead'],
  ['endPage', '605', 'aboveMaximum'],
])('rejects the %s %j as %s', (mode, text, expected) => {
  expect(listErrors(createPageInputSchema(mode, LIMITS), text)).toEqual([expected]);
});

it.each([
  ['1', 1],
  ['٣٦٥', 365],
])('parses %j as %i days', (text, expected) => {
  expect(dayCountSchema.parse(text)).toBe(expected);
});

it.each([
  ['0', 'belowMinimum'],
  ['366', 'aboveMaximum'],
])('rejects %j days as %s', (text, expected) => {
  expect(listErrors(dayCountSchema, text)).toEqual([expected]);
});
