import { createLastResultCache } from './last-result-cache';

it('returns the same result for equal dependencies', () => {
  const getCachedResult = createLastResultCache();
  const result = getCachedResult(['ar', 1], () => ({}));
  expect(getCachedResult(['ar', 1], () => ({}))).toBe(result);
});

it.each([
  ['a changed dependency', ['ar', 2]],
  ['an added dependency', ['ar', 1, undefined]],
])('recalculates for %s', (_, dependencies) => {
  const getCachedResult = createLastResultCache();
  getCachedResult(['ar', 1], () => 'old');
  expect(getCachedResult(dependencies, () => 'new')).toBe('new');
});
