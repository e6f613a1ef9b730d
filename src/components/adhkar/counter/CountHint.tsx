import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

export function CountHint(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
      {t('adhkar.counter.hint')}
    </Text>
  );
}
