import { pressButtons } from '../support/press';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'today-midday', path: '/' },
  { name: 'today-first-day', path: '/', sample: 'empty', now: '2027-01-15T05:50:00+03:00' },
  { name: 'today-dusk', path: '/', now: '2027-01-10T18:05:00+03:00' },
  { name: 'today-after-midnight', path: '/', sample: 'empty', now: '2027-01-11T00:30:00+03:00' },
  { name: 'today-past-day', path: '/', prepare: (page) => page.getByRole('radio').first().click() },
  {
    name: 'today-streak',
    path: '/',
    prepare: (page) => page.getByRole('button', { name: /Streak|المداومة:/ }).click(),
  },
  {
    name: 'today-failed-write',
    path: '/',
    prepare: async (page) => {
      await page.evaluate(
        'Storage.prototype.setItem = () => { throw new Error("quota exceeded"); }; undefined',
      );
      await page.getByRole('checkbox').nth(1).click();
    },
  },
  {
    name: 'today-excused',
    path: '/excused',
    prepare: (page, language) => pressButtons(page, language, 'excused.start', 'common.save', 'common.back'),
  },
];
