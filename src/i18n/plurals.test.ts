// Hermes has no Intl.PluralRules, so the built-in is removed before i18n loads.
delete Intl.PluralRules;
const { i18n } = require('.');

it.each([
  [0, 'لا أيام'],
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '٣ أيام'],
  [11, '١١ يومًا'],
  [100, '١٠٠ يوم'],
  [103, '١٠٣ أيام'],
])('selects the Arabic plural form for %i', (count, expectedText) => {
  expect(i18n.t('common.dayCount', { count, lng: 'ar' })).toBe(expectedText);
});
