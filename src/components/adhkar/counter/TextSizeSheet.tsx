import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, Sheet } from '@/components/ui';
import { DHIKR_TEXT_SIZES } from '@/lib/settings';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

export function TextSizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const textSize = useSettingsStore((settings) => settings.dhikrTextSize);
  return (
    <Sheet title={t('adhkar.counter.textSize')} onClose={onClose}>
      <SegmentedControl
        label={t('adhkar.counter.textSize')}
        options={DHIKR_TEXT_SIZES.map((value) => ({
          value,
          label: t(`adhkar.counter.textSizes.size${value}`),
        }))}
        value={textSize}
        onChange={(dhikrTextSize) => updateSettings({ dhikrTextSize })}
      />
    </Sheet>
  );
}
