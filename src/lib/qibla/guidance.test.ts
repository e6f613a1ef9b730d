import { selectGuidance } from './guidance';

it.each([
  [300, 'turnRight'],
  [350, 'turnSlightlyRight'],
  [359, 'aligned'],
  [4, 'aligned'],
  [5, 'turnSlightlyLeft'],
  [90, 'turnLeft'],
])('guides a heading of %i° to a bearing of 1° with "%s"', (heading, expected) => {
  expect(selectGuidance(heading, 1, null)).toBe(expected);
});

it('stays aligned up to 6° from the bearing', () => {
  expect(selectGuidance(106, 100, 'aligned')).toBe('aligned');
  expect(selectGuidance(107, 100, 'aligned')).toBe('turnSlightlyLeft');
});

it('becomes aligned without hysteresis', () => {
  expect(selectGuidance(103, 100, 'turnSlightlyLeft')).toBe('aligned');
});

it('keeps the turn direction while the bearing is directly behind', () => {
  expect(selectGuidance(281, 100, 'turnLeft')).toBe('turnLeft');
});
