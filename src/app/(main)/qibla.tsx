import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QiblaCompass } from '@/components/qibla/QiblaCompass';
import { Screen } from '@/components/ui';

export default function QiblaScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('qibla.title')}>
      <QiblaCompass />
    </Screen>
  );
}
