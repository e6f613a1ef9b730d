import { getTranslation } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

const arabicMessages = new Map(flattenMessages(getTranslation('ar')));
const englishMessages = new Map(flattenMessages(getTranslation('en')));
const listBaseKeys = (messages) =>
  [...new Set([...messages.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
const pluralKeys = listBaseKeys(
  new Map([...arabicMessages, ...englishMessages].filter(([key]) => PLURAL_SUFFIX.test(key))),
);

it('has the same keys in both languages', () => {
  expect(listBaseKeys(arabicMessages)).toEqual(listBaseKeys(englishMessages));
});

it.each([
  ['Arabic', arabicMessages, ['zero', 'one', 'two', 'few', 'many', 'other']],
  ['English', englishMessages, ['one', 'other']],
])('has every %s plural form', (_, messages, forms) => {
  const expectedKeys = pluralKeys.flatMap((key) => forms.map((form) => `${key}_${form}`));
  expect(expectedKeys.filter((key) => !messages.has(key))).toEqual([]);
});

it('has no middle dot in Arabic, where it reads as zero', () => {
  expect([...arabicMessages].filter(([, text]) => text.includes('·'))).toEqual([]);
});

it('has no literal digits in Arabic, which would ignore the digits setting', () => {
  // These show a digit's shape, not a number.
  const exemptKeys = /^(settings\.digitSystems|qibla\.hints)\./;
  const messages = [...arabicMessages].filter(([key]) => !exemptKeys.test(key));
  expect(messages.filter(([, text]) => /[0-9٠-٩]/.test(text.replace(/{{.*?}}/g, '')))).toEqual([]);
});
