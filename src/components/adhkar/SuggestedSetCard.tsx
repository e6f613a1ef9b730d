import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient, Icon, ProgressBar, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { AdhkarSet } from '@/lib/adhkar';
import { COLORS, createStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useIsStackedLayout } from '@/theme';

import { CATEGORY_APPEARANCE } from './category-appearance';
import { formatSetStatus } from './format-set';
import { openCounter, openList } from './navigation';
import { useSetProgress } from './use-adhkar-set';

/** The set that fits the time of day. The card opens its list and the button opens the counter. */
export function SuggestedSetCard({ set }: { set: AdhkarSet }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const progress = useSetProgress(set);
  const isFooterRow = !isStacked || progress.isComplete;
  const { icon, gradient } = CATEGORY_APPEARANCE[set.category];

  return (
    <View style={[styles.card, { backgroundColor: gradient[1] }]}>
      <Gradient stops={gradient} />
      <Touchable onPress={() => openList(set.category)} style={styles.summary}>
        <View style={styles.labelRow}>
          <Text variant="secondary" color="onSky" style={styles.flexible}>
            {t('adhkar.suggested')}
          </Text>
          <Icon name={icon} size={30} color="onSkyAccent" />
        </View>
        <Text variant="title" color="onSky" maxFontSizeMultiplier={1.3}>
          {t(`adhkar.categories.${set.category}`)}
        </Text>
        <Text variant="secondary" color="onSky">
          {formatSetStatus(set, progress, formatter)}
        </Text>
      </Touchable>
      <View style={[styles.footer, isFooterRow && styles.footerRow]}>
        <View style={isFooterRow && styles.flexible}>
          <ProgressBar
            progress={progress.completedCount / progress.totalCount}
            color="onSkyAccent"
            trackColor="onSkyContainer"
          />
        </View>
        {progress.isComplete ? (
          <Icon name="checkCircle" size={32} color="onSky" />
        ) : (
          <Touchable onPress={() => openCounter(set.category)} style={styles.button}>
            <Text variant="bodyStrong" align="center" style={styles.buttonLabel}>
              {t(progress.isStarted ? 'adhkar.continue' : 'adhkar.start')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const CARD_PADDING = SPACING.lg + SPACING.xs;

const useStyles = createStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card, borderCurve: 'continuous' },
  summary: { padding: CARD_PADDING, paddingBottom: SPACING.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flexible: { flex: 1 },
  footer: { gap: SPACING.lg, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  footerRow: { flexDirection: 'row', alignItems: 'center' },
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onSky,
  },
  // The button is white in both themes.
  buttonLabel: { color: COLORS.light.primary },
}));
