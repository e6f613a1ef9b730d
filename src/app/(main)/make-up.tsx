import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MakeUpList } from '@/components/excused/MakeUpList';
import { Screen } from '@/components/ui';

export default function MakeUpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('excused.makeUp.title')}>
      <MakeUpList />
    </Screen>
  );
}
