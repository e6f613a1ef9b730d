import { getChallengeState } from './challenge-state';

it.each([
  ['open', '2027-01-10', 'open'],
  ['open', '2027-01-11', 'expired'],
  ['done', '2027-01-11', 'done'],
] as const)(
  'reports a stored %s challenge that ends on 2027-01-10, on %s, as %s',
  (state, today, expected) => {
    expect(getChallengeState({ state, endDate: '2027-01-10' }, today)).toBe(expected);
  },
);
