import { recordIdSchema } from '@/lib/records/record-fields';

import { DEED_GROUPS, DEEDS, findDeed } from './deeds';

const ARABIC_LETTER = /[\u0621-\u064a]/;

it.each([
  ['good', 40],
  ['shortcoming', 20],
])('has enough %s deeds, in every group', (kind, minCount) => {
  const deeds = DEEDS.filter((deed) => deed.kind === kind);
  expect(deeds.length).toBeGreaterThanOrEqual(minCount);
  expect(new Set(deeds.map((deed) => deed.group))).toEqual(new Set(DEED_GROUPS));
});

it('has only the two kinds', () => {
  expect(new Set(DEEDS.map((deed) => deed.kind))).toEqual(new Set(['good', 'shortcoming']));
});

it('has unique ids that an entry can store', () => {
  const ids = DEEDS.map((deed) => deed.id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.filter((id) => !recordIdSchema.safeParse(id).success)).toEqual([]);
});

it('has every text in both languages', () => {
  const texts = DEEDS.flatMap(({ title, virtue, remedy }) =>
    remedy ? [title, virtue, remedy] : [title, virtue],
  );
  expect(texts.filter(({ ar, en }) => !ARABIC_LETTER.test(ar) || !/[a-z]/.test(en))).toEqual([]);
});

it('gives a remedy to the shortcomings only', () => {
  expect(DEEDS.filter((deed) => deed.remedy)).toEqual(DEEDS.filter((deed) => deed.kind === 'shortcoming'));
});

it('quotes at least four words of a source for every deed', () => {
  const unquotedDeeds = DEEDS.filter(
    (deed) => !deed.citations.some((citation) => citation.excerpt?.split(' ').length >= 4),
  );
  expect(unquotedDeeds).toEqual([]);
});

it('finds no deed for an unknown id', () => {
  expect(findDeed('constructor')).toBeUndefined();
});
