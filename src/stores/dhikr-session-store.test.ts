import { listAdhkar } from '@/lib/adhkar';

import { changeDhikrCount, isAdhkarSetComplete, loadAdhkarSessions } from './dhikr-session-store';
import { eraseStorage, flushWrites, resetStores } from './persistence';

const set = { date: '2027-01-10', category: 'morning' };
const adhkar = listAdhkar(set);

beforeEach(async () => {
  await eraseStorage();
  await loadAdhkarSessions(set.date);
});

it('does not decrement a count of 0', () => {
  expect(changeDhikrCount(set, adhkar[0], -1)).toBeNull();
});

it('does not overwrite a stored session before its month is loaded', async () => {
  for (const dhikr of adhkar) changeDhikrCount(set, dhikr, dhikr.target);
  await flushWrites();
  await resetStores();
  changeDhikrCount(set, adhkar[0], 1);
  await loadAdhkarSessions(set.date);
  expect(isAdhkarSetComplete(set.date, 'morning')).toBe(true);
});

it('reports a set with one remaining dhikr as incomplete', () => {
  for (const dhikr of adhkar.slice(1)) changeDhikrCount(set, dhikr, dhikr.target);
  expect(isAdhkarSetComplete(set.date, 'morning')).toBe(false);
});
