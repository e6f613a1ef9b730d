export const calendarMessages = {
  ar: {
    title: 'التقويم الهجري',
    today: 'اليوم',
    goToToday: 'العودة إلى اليوم',
    previousMonth: 'الشهر السابق',
    nextMonth: 'الشهر التالي',
    range: '{{first}} – {{last}}',
    labelSeparator: '، ',
    occasionsTitle: 'مناسبات الشهر',
    occasions: {
      ashura: 'يوم عاشوراء',
      ramadan: 'شهر رمضان',
      eidAlFitr: 'عيد الفطر',
      arafah: 'يوم عرفة',
      eidAlAdha: 'عيد الأضحى',
      tashriq: 'أيام التشريق',
      whiteDays: 'الأيام البيض',
    },
    adjustment: {
      title: 'تعديل التاريخ الهجري',
      name: 'التاريخ الهجري',
      todayIs: 'تاريخ اليوم',
      footer:
        'التواريخ وفق تقويم أم القرى. إن خالفته رؤية الهلال في بلدك فقدّم التاريخ أو أخّره يومًا أو يومين، ويسري التعديل في التطبيق كله.',
    },
    outOfRange: {
      title: 'هذا التاريخ خارج التقويم',
      message: 'لا يشمل تقويم أم القرى تاريخ هاتفك. تحقق منه في إعدادات الهاتف.',
    },
  },
  en: {
    title: 'Calendar',
    today: 'Today',
    goToToday: 'Go to today',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    range: '{{first}} – {{last}}',
    labelSeparator: ', ',
    occasionsTitle: 'This month’s occasions',
    occasions: {
      ashura: 'Ashura',
      ramadan: 'Ramadan',
      eidAlFitr: 'Eid al-Fitr',
      arafah: 'Day of Arafah',
      eidAlAdha: 'Eid al-Adha',
      tashriq: 'Days of Tashriq',
      whiteDays: 'White days',
    },
    adjustment: {
      title: 'Adjust the Hijri date',
      name: 'Hijri date',
      todayIs: 'Today’s date',
      footer:
        'Dates follow the Umm al-Qura calendar. If the moon sighting where you live differs, adjust them by a day or two. The change applies throughout the app.',
    },
    outOfRange: {
      title: 'This date is outside the calendar',
      message:
        'The Umm al-Qura calendar does not cover your phone’s date. Check it in your phone’s settings.',
    },
  },
};
