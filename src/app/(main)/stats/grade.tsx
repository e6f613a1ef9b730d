import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GradeDetails } from '@/components/stats/grade/GradeDetails';
import { Screen } from '@/components/ui';

export default function GradeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('stats.calculation.screenTitle')}>
      <GradeDetails />
    </Screen>
  );
}
