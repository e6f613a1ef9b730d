export const scenes = [
  { name: 'today', path: '/', sample: 'one-month' },
  { name: 'today-first-day', path: '/', sample: 'empty', now: '2027-01-15T05:50:00+03:00' },
  { name: 'today-dusk', path: '/', sample: 'one-month', now: '2027-01-10T18:05:00+03:00' },
  { name: 'today-after-midnight', path: '/', sample: 'empty', now: '2027-01-11T00:30:00+03:00' },
];
