import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'calendar', path: '/calendar' },
  { name: 'calendar-ramadan', path: '/calendar', now: '2027-02-20T10:00:00+03:00' },
  {
    name: 'calendar-eid',
    path: '/calendar',
    now: '2027-05-10T10:00:00+03:00',
    prepare: (page) => page.getByRole('radio').nth(9).click(),
  },
  {
    name: 'calendar-occasions',
    path: '/calendar',
    now: '2027-05-10T10:00:00+03:00',
    prepare: (page) => page.getByRole('button').last().scrollIntoViewIfNeeded(),
  },
  { name: 'calendar-out-of-range', path: '/calendar', now: '2080-01-10T10:00:00+03:00' },
];
