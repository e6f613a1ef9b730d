import type { Formatter } from '@/i18n/formatter';
import type { SavedLocation } from '@/lib/location';
import type { WidgetLocalizer } from '@/lib/widget-timeline';

export function createWidgetLocalizer(formatter: Formatter, city: SavedLocation['city']): WidgetLocalizer {
  const { t, language } = formatter;
  const hasWesternDigits = formatter.formatNumber(0) === '0';
  return {
    context: {
      direction: language === 'ar' ? 'rtl' : 'ltr',
      timerLocale: hasWesternDigits ? 'en_US' : 'ar_EG',
      city: city?.[language] ?? '',
    },
    placeholder: t('widgets.placeholder'),
    shortPlaceholder: t('widgets.shortPlaceholder'),
    featureName: t('widgets.liveCountdown'),
    formatTime: formatter.formatTime,
    formatDate: formatter.formatHijriDate,
    formatPrayerName: formatter.formatPrayerName,
    formatTitle: (prayer) => t('widgets.title', { prayer }),
    formatSummary: (prayer, time) => t('widgets.summary', { prayer, time }),
    formatBegunTitle: (prayer) => t('widgets.begunTitle', { prayer }),
  };
}
