export const prayersMessages = {
  ar: {
    names: { fajr: 'الفجر', dhuhr: 'الظهر', asr: 'العصر', maghrib: 'المغرب', isha: 'العشاء' },
    sunrise: 'الشروق',
    jumuah: 'الجمعة',
    statuses: { mosque: 'مسجد', home: 'بيت', missed: 'فاتت' },
    estimated: 'لا تتمايز علامات الأوقات هنا في هذا اليوم، فقُدِّرت المواقيت بأقرب خط عرض تتمايز فيه.',
  },
  en: {
    names: { fajr: 'Fajr', dhuhr: 'Dhuhr', asr: 'Asr', maghrib: 'Maghrib', isha: 'Isha' },
    sunrise: 'Sunrise',
    jumuah: 'Jumu‘ah',
    statuses: { mosque: 'Mosque', home: 'Home', missed: 'Missed' },
    estimated:
      'The sun does not mark every prayer here on this day, so the times are estimated from the nearest latitude where it does.',
  },
};
