import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HijriAdjustment } from '@/components/calendar/HijriAdjustment';
import { MonthCard } from '@/components/calendar/MonthCard';
import { OccasionList } from '@/components/calendar/OccasionList';
import { SelectedDay } from '@/components/calendar/SelectedDay';
import { TodayButton } from '@/components/calendar/TodayButton';
import { useCalendarSelection } from '@/components/calendar/use-calendar-selection';
import { Deferred, EmptyState, Screen } from '@/components/ui';

export default function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const selection = useCalendarSelection();

  if (!selection) {
    return (
      <Screen title={t('calendar.title')}>
        <EmptyState
          icon="calendar"
          title={t('calendar.outOfRange.title')}
          message={t('calendar.outOfRange.message')}
        />
      </Screen>
    );
  }

  const { month, selectedDay, isTodaySelected, selectDay, selectToday, moveMonth } = selection;
  return (
    <Screen title={t('calendar.title')} action={!isTodaySelected && <TodayButton onPress={selectToday} />}>
      {/* From iOS 26 a swipe anywhere goes back by default, which would take the month's swipe. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <MonthCard
        month={month}
        selectedDate={selectedDay.date}
        onSelectDay={selectDay}
        onMoveMonth={moveMonth}
      />
      <Deferred>
        <SelectedDay day={selectedDay} />
        <OccasionList month={month} />
        <HijriAdjustment />
      </Deferred>
    </Screen>
  );
}
