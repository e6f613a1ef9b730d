import { VISIBILITIES, type Visibility } from '@contract/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, SegmentedControl } from '@/components/ui';
import { changeVisibility } from '@/stores/prayer-sharing';

export function VisibilitySelector({ visibility }: { visibility: Visibility }): ReactNode {
  const { t } = useTranslation();
  const title = t('companions.visibility.title');
  return (
    <Section title={title} footer={t(`companions.visibility.descriptions.${visibility}`)}>
      <SegmentedControl
        label={title}
        options={VISIBILITIES.map((value) => ({ value, label: t(`companions.visibility.options.${value}`) }))}
        value={visibility}
        onChange={changeVisibility}
      />
    </Section>
  );
}
