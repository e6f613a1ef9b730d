import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { DEED_GROUPS, type DeedGroup } from '@/content/deeds';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useScaledWidth } from '@/theme';

/** A `value` of null selects all groups. */
type GroupFilterProps = { value: DeedGroup | null; onChange: (group: DeedGroup | null) => void };

/** Below this scaled width the chips form rows of three. */
const MIN_SINGLE_ROW_WIDTH = 375;

export function GroupFilter({ value, onChange }: GroupFilterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isGrid = useScaledWidth() < MIN_SINGLE_ROW_WIDTH;
  return (
    <View role="radiogroup" aria-label={t('muhasaba.catalog.filter')} style={styles.chips}>
      {[null, ...DEED_GROUPS].map((group) => (
        <Touchable
          key={group ?? 'all'}
          role="radio"
          aria-checked={group === value}
          onPress={() => onChange(group)}
          style={[styles.chip, isGrid && styles.gridChip, group === value && styles.selectedChip]}
        >
          <Text
            variant={group === value ? 'label' : 'secondary'}
            color={group === value ? 'onPrimary' : 'primary'}
            align="center"
          >
            {t(group ? `muhasaba.catalog.groups.${group}` : 'muhasaba.catalog.allGroups')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  gridChip: { minWidth: '30%' },
  selectedChip: { backgroundColor: colors.primary },
}));
