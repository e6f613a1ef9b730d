import { pressButtons } from '../support/press';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'onboarding-welcome', path: '/', sample: 'first-use' },
  { name: 'onboarding-location', path: '/onboarding/location', sample: 'first-use' },
  {
    name: 'onboarding-location-denied',
    path: '/onboarding/location',
    sample: 'first-use',
    prepare: async (page, language) => {
      await page.evaluate('standIns.location.result = { failure: "denied" }');
      await pressButtons(page, language, 'location.useMine');
    },
  },
  {
    name: 'onboarding-city-search',
    path: '/onboarding/city',
    sample: 'first-use',
    prepare: (page, language) => page.getByRole('textbox').fill(language === 'ar' ? 'طرا' : 'trip'),
  },
  {
    name: 'onboarding-confirm',
    path: '/onboarding/location',
    sample: 'first-use',
    prepare: (page, language) => pressButtons(page, language, 'location.useMine'),
  },
];
