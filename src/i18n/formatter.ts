import type { TFunction } from 'i18next';

import { toHijriDate } from '@/lib/hijri';
import type { PrayerRef } from '@/lib/prayer-times';
import type { DigitSystem, Language } from '@/lib/settings';
import {
  countDaysBetween,
  getDateParts,
  getWallClock,
  getWeekday,
  isFriday,
  type LocalDate,
} from '@/lib/time';

import { i18n } from '.';
import { getLocale, localizeDigits } from './digits';
import { datesMessages } from './messages/dates';

export type FormatterOptions = {
  language: Language;
  digits: DigitSystem;
  hijriAdjust: number;
  timeZone: string;
  uses24HourClock: boolean;
};

export type Formatter = {
  language: Language;
  /** Translates in the formatter's locale, for use outside React. */
  t: TFunction;
  /** Rewrites the digits of a number, or of numeric text such as `2:255`. */
  formatNumber: (value: number | string) => string;
  /** `fraction` 0.91 gives `91%`. */
  formatPercent: (fraction: number) => string;
  /** `5:17 AM` or `05:17`, in the saved location's time zone unless `timeZone` is given. */
  formatTime: (instant: number, timeZone?: string) => string;
  /** `1:24:08`. */
  formatDuration: (durationMs: number) => string;
  formatWeekday: (date: LocalDate, width?: 'long' | 'short') => string;
  /** `10 January`, `10 Jan` or `10 January 2027`. */
  formatDate: (date: LocalDate, style?: 'dayMonth' | 'short' | 'full') => string;
  /** `Today`, `Yesterday`, `Tomorrow`, a weekday within the past week, or a date. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** `2 Sha‘ban 1448` with the user's adjustment; empty outside the range of the Umm al-Qura table. */
  formatHijriDate: (date: LocalDate) => string;
  /** `month` is 1–12. */
  formatMonthName: (month: number, calendar: 'gregorian' | 'gregorianShort' | 'hijri') => string;
  /** Dhuhr reads Jumu‘ah on a Friday. */
  formatPrayerName: (ref: PrayerRef) => string;
};

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Joins with a no-break space, so that a line never ends between a day and its month. */
function joinDayAndMonth(day: number, monthName: string): string {
  return `${day}\u00a0${monthName}`;
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { language } = options;
  const locale = getLocale(language, options.digits);
  const t = i18n.getFixedT(locale);
  const names = datesMessages[language];

  const formatNumber: Formatter['formatNumber'] = (value) => localizeDigits(String(value), locale);
  const formatMonthName: Formatter['formatMonthName'] = (month, calendar) =>
    names.months[calendar][month - 1] ?? '';
  const formatWeekday: Formatter['formatWeekday'] = (date, width = 'long') =>
    names.weekdays[width][getWeekday(date)] ?? '';

  const formatDate: Formatter['formatDate'] = (date, style = 'dayMonth') => {
    const { year, month, day } = getDateParts(date);
    const monthName = formatMonthName(month, style === 'short' ? 'gregorianShort' : 'gregorian');
    const dayMonth = joinDayAndMonth(day, monthName);
    return formatNumber(style === 'full' ? `${dayMonth} ${year}` : dayMonth);
  };

  return {
    language,
    t,
    formatNumber,
    formatMonthName,
    formatWeekday,
    formatDate,
    formatPercent: (fraction) => t('common.percent', { value: Math.round(fraction * 100) }),
    formatTime: (instant, timeZone = options.timeZone) => {
      const { hour, minute } = getWallClock(instant, timeZone);
      if (options.uses24HourClock) return formatNumber(`${padNumber(hour)}:${padNumber(minute)}`);
      return formatNumber(`${hour % 12 || 12}:${padNumber(minute)} ${hour < 12 ? names.am : names.pm}`);
    },
    formatDuration: (durationMs) => {
      const seconds = Math.max(0, Math.ceil(durationMs / 1000));
      const minutes = Math.floor(seconds / 60);
      return formatNumber(
        `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}:${padNumber(seconds % 60)}`,
      );
    },
    formatRelativeDate: (date, today) => {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === 0) return names.today;
      if (dayOffset === -1) return names.yesterday;
      if (dayOffset === 1) return names.tomorrow;
      if (dayOffset < 0 && dayOffset > -7) return formatWeekday(date);
      return formatDate(date, getDateParts(date).year === getDateParts(today).year ? 'dayMonth' : 'full');
    },
    formatHijriDate: (date) => {
      const hijri = toHijriDate(date, options.hijriAdjust);
      if (!hijri) return '';
      return formatNumber(
        `${joinDayAndMonth(hijri.day, formatMonthName(hijri.month, 'hijri'))} ${hijri.year}`,
      );
    },
    formatPrayerName: ({ date, prayer }) =>
      t(prayer === 'dhuhr' && isFriday(date) ? 'prayers.jumuah' : `prayers.names.${prayer}`),
  };
}
