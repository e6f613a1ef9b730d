import { listRecentDeeds, searchDeeds } from './catalog';

const getIds = (deeds) => deeds.map((deed) => deed.id);

describe('searchDeeds', () => {
  it.each([
    ['  CHARITY ', 'giving-charity'],
    ['الصَّدَقَة', 'giving-charity'],
    ['صدقه', 'giving-charity'],
    ['اطعام', 'feeding-someone'],
    ['عيادة المريض', 'visiting-the-ill'],
    ['ill visited', 'visiting-the-ill'],
    ["allah's forgiveness", 'seeking-forgiveness'],
  ])('ranks the title match for "%s" first', (query, expectedId) => {
    expect(searchDeeds('good', query)[0].id).toBe(expectedId);
  });

  it('also matches the text of a virtue', () => {
    expect(getIds(searchDeeds('good', 'loves most'))).toContain('praying-on-time');
  });

  it('returns only deeds of the given kind', () => {
    expect(new Set(searchDeeds('shortcoming', 'prayer').map((deed) => deed.kind))).toEqual(
      new Set(['shortcoming']),
    );
  });

  it('treats pattern characters as text', () => {
    expect(searchDeeds('good', '(*')).toEqual([]);
  });
});

describe('listRecentDeeds', () => {
  const createEntries = (catalogIds) =>
    catalogIds.map((catalogId, createdAt) => ({ kind: 'good', catalogId, createdAt }));

  it('lists each deed once, newest first', () => {
    const entries = createEntries(['smiling', 'patience', 'smiling', 'gratitude']);
    expect(getIds(listRecentDeeds(entries, 'good'))).toEqual(['gratitude', 'smiling', 'patience']);
  });

  it('skips free text and unknown ids', () => {
    expect(getIds(listRecentDeeds(createEntries(['smiling', null, 'unknown']), 'good'))).toEqual(['smiling']);
  });

  it('skips the other kind', () => {
    expect(listRecentDeeds(createEntries(['smiling']), 'shortcoming')).toEqual([]);
  });

  it('lists at most five deeds', () => {
    const entries = createEntries([
      'smiling',
      'patience',
      'gratitude',
      'kind-word',
      'making-dua',
      'duha-prayer',
    ]);
    expect(listRecentDeeds(entries, 'good')).toHaveLength(5);
  });
});
