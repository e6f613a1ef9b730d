import { parseInteger } from './integer';

it.each([
  ['ASCII digits', '20', 20],
  ['Arabic-Indic digits', '٢٠', 20],
  ['Extended Arabic-Indic digits', '۲۰', 20],
  ['surrounding spaces', ' \u00a0٢٠ \n', 20],
  ['bidi marks', '\u200f\u2066٢٠\u2069\u061c', 20],
  ['leading zeros', '007', 7],
  ['a plus sign', '+3', 3],
  ['a hyphen as the minus sign', '-٣', -3],
  ['the U+2212 minus sign', '\u22123', -3],
  ['a space after the sign', '- 3', -3],
  ['negative zero as zero', '-0', 0],
  ['a zero fraction', '٥٫٠', 5],
  ['a comma between thousands', '10,000', 10000],
  ['the Arabic thousands separator', '١٠٬٠٠٠', 10000],
])('accepts %s', (_description, text, value) => {
  expect(parseInteger(text)).toEqual({ value });
});

it.each(['', '  ', '\u200f'])('reports %j as empty', (text) => {
  expect(parseInteger(text)).toEqual({ error: 'empty' });
});

it.each(['2.5', '2,5', '٢٫٥', '.5', '0,500', '1.000'])('reports %j as not an integer', (text) => {
  expect(parseInteger(text)).toEqual({ error: 'notInteger' });
});

it.each(['abc', 'عشرة', '-', '--3', '1 2', '1e3', '0x10', '12 pages'])(
  'reports %j as not a number',
  (text) => {
    expect(parseInteger(text)).toEqual({ error: 'notNumber' });
  },
);
