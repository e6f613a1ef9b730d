import { normalizeSearchText } from './search-text';

it.each([
  ['case', 'CAIRO', 'cairo'],
  ['accents', 'São Paulo', 'sao paulo'],
  ['the Turkish dotted I', 'İzmir', 'izmir'],
  ['the Turkish dotless i', 'Diyarbakır', 'diyarbakir'],
  ['stroked letters', 'Tromsø Łódź', 'tromso lodz'],
  ['apostrophes', 'Ṣan‘ā’', 'sana'],
  ['hyphens and extra spaces', '  Al-Ain  city ', 'al ain city'],
  ['tashkil', 'عَمَّان', 'عمان'],
  ['tatweel', 'دبـــي', 'دبي'],
  ['the forms of alef', 'أ إ آ ٱ', 'ا ا ا ا'],
  ['the forms of ya', 'ى ی ئ', 'ي ي ي'],
  ['ta marbuta', 'مكة', 'مكه'],
  ['bidi marks', '\u200fدبي\u200e', 'دبي'],
  ['the digit set', '٦ أكتوبر', '6 اكتوبر'],
])('ignores %s', (_description, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
