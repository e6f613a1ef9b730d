import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ExcusedNotice } from '@/components/excused/ExcusedNotice';
import { RecordLinks } from '@/components/excused/RecordLinks';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { PrayerLogSection } from '@/components/today/PrayerLogSection';
import { Shortcuts } from '@/components/today/Shortcuts';
import { SkyHeader } from '@/components/today/SkyHeader';
import { StatusBarBackdrop } from '@/components/today/StatusBarBackdrop';
import { TravelBanner } from '@/components/travel/TravelBanner';
import { StorageNotice } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { SPACING } from '@/theme';

export default function TodayScreen(): ReactNode {
  const today = useToday();
  return (
    <>
      <StatusBarBackdrop />
      <ScrollView bounces={false}>
        <SkyHeader />
        <View style={styles.content}>
          <StorageNotice />
          <TravelBanner />
          <ExcusedNotice />
          {/* The key resets the selected day at midnight. */}
          <PrayerLogSection key={today} today={today} />
          <Shortcuts />
          <NotificationPrompt />
          <RecordLinks />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
