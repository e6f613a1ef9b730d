import { pressButtons } from '../support/press';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'settings-main', path: '/settings' },
  { name: 'settings-prayer', path: '/settings/prayer' },
  {
    name: 'settings-prayer-offsets',
    path: '/settings/prayer',
    prepare: (page) => page.getByRole('button', { name: /Decrease Isha|إنقاص: دقائق العشاء/ }).click(),
  },
  {
    name: 'settings-method',
    path: '/settings/prayer',
    prepare: (page, language) => pressButtons(page, language, 'prayerSettings.method'),
  },
  {
    name: 'settings-method-offer',
    path: '/settings/city',
    prepare: async (page) => {
      await page.getByRole('textbox').fill('Istanbul');
      await page
        .getByRole('button', { name: /Istanbul|سطنبول/ })
        .first()
        .click();
    },
  },
  {
    name: 'settings-city-not-found',
    path: '/settings/city',
    prepare: (page) => page.getByRole('textbox').fill('qqqzz'),
  },
  { name: 'settings-about', path: '/settings/about' },
];
