import { searchCities } from '@/lib/cities';

function listLabels(query: string, limit?: number) {
  return searchCities(query, limit).map((city) => `${city.name.en} ${city.countryCode}`);
}

describe('searchCities', () => {
  it('returns the names, position and time zone of a city', () => {
    expect(searchCities('Riyadh')[0]).toEqual({
      id: expect.any(Number),
      name: { ar: 'الرياض', en: 'Riyadh' },
      country: { ar: 'المملكة العربية السعودية', en: 'Saudi Arabia' },
      region: null,
      countryCode: 'SA',
      lat: 24.69,
      lng: 46.72,
      tz: 'Asia/Riyadh',
    });
  });

  it.each([
    ['Mecca', 'Makkah SA'],
    ['Makkah', 'Makkah SA'],
    ['مكه', 'Makkah SA'],
    ['Medina', 'Madinah SA'],
    ['Al-Madinah', 'Madinah SA'],
    ['المدينة', 'Madinah SA'],
    ['Jiddah', 'Jeddah SA'],
    ['Jedda', 'Jeddah SA'],
    ['Hamah', 'Ḩamāh SY'],
    ['Alkhobar', 'Khobar SA'],
    ['St Petersburg', 'Saint Petersburg RU'],
    ['Cologne', 'Köln DE'],
  ])('accepts the common spelling %s', (query, expected) => {
    expect(listLabels(query)[0]).toBe(expected);
  });

  it.each([
    ['case and spaces', '  RIYADH ', 'Riyadh SA'],
    ['accents', 'sao paulo', 'São Paulo BR'],
    ['letters with a stroke', 'Łódź', 'Łódź PL'],
    ['the dotted capital I', 'İstanbul', 'Istanbul TR'],
    ['tashkil', 'جُدَّة', 'Jeddah SA'],
    ['the form of alef', 'الاسكندريه', 'Alexandria EG'],
    ['a missing Arabic article', 'قاهرة', 'Cairo EG'],
    ['an extra Latin article', 'al-riyadh', 'Riyadh SA'],
    ['an article inside the name', 'Ras el-Khaimah', 'Ras Al Khaimah AE'],
    ['apostrophes', 'Sana’a', 'Sanaa YE'],
    ['an extra space', 'أبو ظبي', 'Abu Dhabi AE'],
    ['a missing space', 'kualalumpur', 'Kuala Lumpur MY'],
  ])('ignores %s', (_description, query, expected) => {
    expect(listLabels(query)[0]).toBe(expected);
  });

  it('ranks an exact match above a larger prefix match', () => {
    expect(listLabels('Bath', 2)).toEqual(['Bath GB', 'Bathinda IN']);
  });

  it('ranks a prefix match above a larger word match', () => {
    const labels = listLabels('Yor');
    expect(labels.slice(0, labels.indexOf('New York City US'))).toContain('York GB');
  });

  it('ranks a word match above a larger substring match', () => {
    const labels = listLabels('ham', 1000);
    expect(labels.slice(0, labels.indexOf('Birmingham GB'))).toContain('Ham Lake US');
  });

  it('ranks equal matches by population', () => {
    expect(listLabels('London', 2)).toEqual(['London GB', 'London CA']);
  });

  it('finds a name inside a longer one', () => {
    expect(listLabels('sablanc')).toContain('Casablanca MA');
  });

  it.each([
    ['Tripoli, Libya', 'Tripoli LY'],
    ['Tripoli, Leb', 'Tripoli LB'],
    ['Tripoli Lebanon', 'Tripoli LB'],
    ['طرابلس، لبنان', 'Tripoli LB'],
    ['جدة السعودية', 'Jeddah SA'],
    ['Dubai United Arab Emirates', 'Dubai AE'],
    ['Paris, TX', 'Paris US'],
    ['London Ontario', 'London CA'],
  ])('restricts %s to the country or region', (query, expected) => {
    expect(listLabels(query)[0]).toBe(expected);
  });

  it('gives the three Jerusalem rows no country', () => {
    expect(searchCities('Jerusalem').map((city) => city.country)).toEqual([null, null, null]);
  });

  it.each(['Jerusalem, Palestine', 'Jerusalem Israel', 'القدس فلسطين', 'القدس، إسرائيل'])(
    'finds Jerusalem first by "%s"',
    (query) => {
      expect(searchCities(query)[0].name.en).toBe('Jerusalem');
    },
  );

  it('ignores an unknown country', () => {
    expect(listLabels('Cairo, xyz')[0]).toBe('Cairo EG');
  });

  it('names the region of cities that share a name in one country', () => {
    expect(searchCities('Portland, USA', 2).map((city) => city.region)).toEqual(['Oregon', 'Maine']);
  });

  it('returns at most 30 cities by default', () => {
    expect(searchCities('a')).toHaveLength(30);
  });

  it.each(['', '   ', ',', '|', '.*', '🕌', 'zzqqx', 'ظظظظ', 'a '.repeat(51)])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchCities(query)).toEqual([]);
    },
  );
});
