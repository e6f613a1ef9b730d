import { listSuggestedCities } from '@/lib/cities';

function listNames(timeZone: string) {
  return listSuggestedCities(timeZone).map((city) => city.name.en);
}

describe('listSuggestedCities', () => {
  it('lists the six largest cities in the zone, then Makkah and Madinah', () => {
    const names = listNames('Africa/Cairo');
    expect(names.slice(0, 3)).toEqual(['Cairo', 'Alexandria', 'Giza']);
    expect(names.slice(6)).toEqual(['Makkah', 'Madinah']);
  });

  it('lists Makkah once in its own zone', () => {
    expect(listNames('Asia/Riyadh').filter((name) => name === 'Makkah')).toHaveLength(1);
  });

  it('omits districts', () => {
    expect(listNames('Asia/Baghdad')).not.toContain('Al Mawşil al Jadīdah');
  });

  it.each([
    ['Asia/Kolkata', 'Mumbai'],
    ['Asia/Calcutta', 'Mumbai'],
    ['Europe/Kyiv', 'Kyiv'],
    ['Asia/Saigon', 'Ho Chi Minh City'],
  ])('accepts the zone name %s', (timeZone, expected) => {
    expect(listNames(timeZone)[0]).toBe(expected);
  });

  it('lists only Makkah and Madinah for a zone without cities', () => {
    expect(listNames('UTC')).toEqual(['Makkah', 'Madinah']);
  });
});
