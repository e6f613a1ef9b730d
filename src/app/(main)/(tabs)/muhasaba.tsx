import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CovenantSection } from '@/components/muhasaba/CovenantSection';
import { DailyLogSection } from '@/components/muhasaba/DailyLogSection';
import { HistoryLinks } from '@/components/muhasaba/HistoryLinks';
import { ReviewSection } from '@/components/muhasaba/ReviewSection';
import { DailyReminderSection } from '@/components/notifications/DailyReminderSection';
import { Deferred, Screen, Tag } from '@/components/ui';
import { useIsStackedLayout, useScaledWidth } from '@/theme';

/** Below this width, measured in unscaled text, only the short privacy label fits beside the title. */
const MIN_FULL_LABEL_WIDTH = 370;

export default function MuhasabaScreen(): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const hasShortLabel = useScaledWidth() < MIN_FULL_LABEL_WIDTH;
  const privacyTag = (
    <Tag icon="lock" label={t(hasShortLabel ? 'muhasaba.privateShort' : 'muhasaba.private')} />
  );
  return (
    <Screen title={t('common.tabs.muhasaba')} isTab action={!isStacked && privacyTag}>
      {isStacked && <View style={styles.tagRow}>{privacyTag}</View>}
      <CovenantSection />
      <DailyLogSection />
      <Deferred>
        <ReviewSection />
        <HistoryLinks />
        <DailyReminderSection title={t('muhasaba.reminders')} kinds={['eveningLog', 'fridayReview']} />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({ tagRow: { flexDirection: 'row' } });
