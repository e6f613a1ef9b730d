import type { LocationDraft } from '@/lib/location';

export const RIYADH: LocationDraft = {
  lat: 24.7136,
  lng: 46.6753,
  tz: 'Asia/Riyadh',
  city: { ar: 'الرياض', en: 'Riyadh' },
  countryCode: 'SA',
};
