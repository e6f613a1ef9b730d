import { useState } from 'react';

import { useToday } from '@/hooks/use-clock';
import { toHijriDate, type HijriDate } from '@/lib/hijri';
import {
  addHijriMonths,
  createCalendarMonth,
  type CalendarDay,
  type CalendarMonth,
} from '@/lib/hijri-calendar';
import { useSettingsStore } from '@/stores/settings-store';

type CalendarSelection = {
  month: CalendarMonth;
  selectedDay: CalendarDay;
  isTodaySelected: boolean;
  selectDay: (day: CalendarDay) => void;
  selectToday: () => void;
  /** Selects today if the new month contains it, and otherwise its first day. Stops at the table's ends. */
  moveMonth: (monthCount: number) => void;
};

/** Takes numbers, so that the month and its days keep their identity while only the selected day changes. */
function useCalendarMonth(year: number | undefined, month: number | undefined): CalendarMonth | null {
  const adjustmentDays = useSettingsStore((settings) => settings.hijriAdjust);
  return year === undefined || month === undefined
    ? null
    : createCalendarMonth({ year, month }, adjustmentDays);
}

/** Returns the selected day and its month, or null if today is outside the Umm al-Qura table. */
export function useCalendarSelection(): CalendarSelection | null {
  const today = useToday();
  const adjustmentDays = useSettingsStore((settings) => settings.hijriAdjust);
  // Null follows today. Any other day is held as a Hijri date, so that an adjustment keeps its month in view.
  const [selectedHijriDate, setSelectedHijriDate] = useState<HijriDate | null>(null);

  const hijriDate = selectedHijriDate ?? toHijriDate(today, adjustmentDays);
  const month = useCalendarMonth(hijriDate?.year, hijriDate?.month);
  const selectedDay = month?.days.find((day) => day.hijriDate.day === hijriDate?.day);
  if (!month || !selectedDay) return null;

  const selectDay = (day: CalendarDay): void =>
    setSelectedHijriDate(day.date === today ? null : day.hijriDate);
  return {
    month,
    selectedDay,
    isTodaySelected: selectedDay.date === today,
    selectDay,
    selectToday: () => setSelectedHijriDate(null),
    moveMonth: (monthCount) => {
      const newMonth = createCalendarMonth(addHijriMonths(month, monthCount), adjustmentDays);
      if (newMonth) selectDay(newMonth.days.find((day) => day.date === today) ?? newMonth.firstDay);
    },
  };
}
