import { citationsMessages } from '@/i18n/messages/citations';
import { PRAYERS } from '@/lib/prayer-times';
import { recordIdSchema } from '@/lib/records/record-fields';

import { ADHKAR } from '.';

const adhkar = Object.values(ADHKAR).flat();
const citations = adhkar.flatMap((dhikr) => dhikr.citations);
const listIds = (entries) => entries.map(({ id }) => id);

it('bundles more than 70 adhkar', () => {
  expect(adhkar.length).toBeGreaterThan(70);
});

it('gives each dhikr a unique id', () => {
  expect(new Set(listIds(adhkar)).size).toBe(adhkar.length);
});

it('uses only ids that a session can store', () => {
  expect(listIds(adhkar).filter((id) => !recordIdSchema.safeParse(id).success)).toEqual([]);
});

it('gives each dhikr a positive integer target', () => {
  expect(listIds(adhkar.filter(({ target }) => !Number.isInteger(target) || target < 1))).toEqual([]);
});

it('gives each dhikr its texts in both languages and a citation', () => {
  const incompleteAdhkar = adhkar.filter(
    ({ arabic, english, title, virtue, citations }) =>
      ![arabic, english, title.ar, title.en, virtue.ar, virtue.en, citations[0]].every(Boolean),
  );
  expect(listIds(incompleteAdhkar)).toEqual([]);
});

it('has no ellipsis, bracket or Latin letter in the recited text', () => {
  expect(listIds(adhkar.filter(({ arabic }) => /…|\.\.|[()[\]a-z]/i.test(arabic)))).toEqual([]);
});

it('names only prayers in onlyAfter', () => {
  expect(PRAYERS).toEqual(expect.arrayContaining(adhkar.flatMap(({ onlyAfter = [] }) => onlyAfter)));
});

describe.each(['ar', 'en'])('the %s citation messages', (language) => {
  const { collections, graders, grades } = citationsMessages[language];
  const hadithCitations = citations.filter(({ collection }) => !['quran', 'other'].includes(collection));
  const sunanCitations = hadithCitations.filter(
    ({ collection }) => !['bukhari', 'muslim'].includes(collection),
  );

  it('label every cited collection', () => {
    expect(hadithCitations.filter(({ collection }) => !(collection in collections))).toEqual([]);
  });

  it('label the grade and grader of every narration outside Bukhari and Muslim', () => {
    expect(sunanCitations.filter(({ grade, grader }) => !(grade in grades && grader in graders))).toEqual([]);
  });
});
