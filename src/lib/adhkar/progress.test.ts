import { calculateSetProgress, countCompletedSets, findIncompleteDhikr, getDhikrCount } from './progress';
import { listAdhkar } from './sets';

const set = { date: '2027-01-10', category: 'afterPrayer', prayer: 'dhuhr' };
const adhkar = listAdhkar(set);
const [firstDhikr] = adhkar;
const completeCounts = Object.fromEntries(adhkar.map(({ id, target }) => [id, target]));

it('caps a stored count at the target', () => {
  expect(getDhikrCount({ [firstDhikr.id]: 999 }, firstDhikr)).toBe(firstDhikr.target);
});

it('treats a partial count as started but not completed', () => {
  expect(calculateSetProgress(set, { [firstDhikr.id]: 1 })).toMatchObject({
    isStarted: true,
    completedCount: 0,
  });
});

it('ignores the count of an unknown id', () => {
  expect(calculateSetProgress(set, { unknown: 5 }).isStarted).toBe(false);
});

describe('findIncompleteDhikr', () => {
  it('skips completed adhkar after startIndex', () => {
    expect(findIncompleteDhikr(set, { [adhkar[2].id]: adhkar[2].target }, 2)).toBe(adhkar[3]);
  });

  it('wraps around to a skipped dhikr', () => {
    expect(findIncompleteDhikr(set, { ...completeCounts, [firstDhikr.id]: 0 }, 5)).toBe(firstDhikr);
  });

  it('returns undefined for a complete set', () => {
    expect(findIncompleteDhikr(set, completeCounts)).toBeUndefined();
  });
});

describe('countCompletedSets', () => {
  const session = { ...set, counts: completeCounts, updatedAt: 1 };

  it('counts each complete session', () => {
    expect(countCompletedSets([session, { ...session, prayer: 'asr' }])).toBe(2);
  });

  it('requires the Fajr-only adhkar after Fajr', () => {
    expect(countCompletedSets([{ ...session, prayer: 'fajr' }])).toBe(0);
  });

  it('ignores a deleted session', () => {
    expect(countCompletedSets([{ ...session, isDeleted: true }])).toBe(0);
  });
});
