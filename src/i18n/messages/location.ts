export const locationMessages = {
  ar: {
    title: 'اختر مدينتك',
    unnamed: 'موقعك الحالي',
    search: 'ابحث عن مدينة',
    useMine: 'استخدم موقعي',
    suggestions: 'مدن مقترحة',
    noResultsTitle: 'لم نجد هذه المدينة',
    noResultsMessage: 'جرّب كتابتها بالحروف اللاتينية، أو اختر أقرب مدينة إليك.',
    failures: {
      denied: 'لم يُسمح لديمة بمعرفة موقعك. ابحث عن مدينتك، أو امنح الإذن من إعدادات الهاتف.',
      servicesOff: 'خدمات الموقع متوقفة في هاتفك. ابحث عن مدينتك، أو شغّلها ثم أعد المحاولة.',
      timeout: 'طال انتظار تحديد موقعك. ابحث عن مدينتك، أو أعد المحاولة في مكان مكشوف.',
      unavailable: 'تعذّر تحديد موقعك الآن. ابحث عن مدينتك، أو أعد المحاولة.',
    },
  },
  en: {
    title: 'Choose your city',
    unnamed: 'Your location',
    search: 'Search for a city',
    useMine: 'Use my location',
    suggestions: 'Suggested cities',
    noResultsTitle: 'No city found',
    noResultsMessage: 'Try another spelling, or choose the nearest larger city.',
    failures: {
      denied:
        'Deemah is not allowed to use your location. Search for your city, or allow it in your phone’s settings.',
      servicesOff:
        'Location services are off on this phone. Search for your city, or turn them on and try again.',
      timeout: 'Finding your location took too long. Search for your city, or try again outdoors.',
      unavailable: 'Your location is not available right now. Search for your city, or try again.',
    },
  },
};
