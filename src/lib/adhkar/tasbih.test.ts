import { calculateRoundProgress, listTasbihPhrases } from './tasbih';

it('resolves every phrase id to a different bundled text', () => {
  expect(new Set(listTasbihPhrases().map(({ arabic }) => arabic)).size).toBe(7);
});

it.each([
  [0, 1, 0],
  [33, 1, 33],
  [34, 2, 1],
  [99, 3, 33],
])('splits a total of %i at target 33 into round %i, count %i', (total, roundNumber, count) => {
  expect(calculateRoundProgress(total, 33)).toEqual({ roundNumber, count });
});
