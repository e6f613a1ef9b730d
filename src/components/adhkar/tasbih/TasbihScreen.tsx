import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFallback, Screen } from '@/components/ui';
import type { LoadState } from '@/stores/persistence';
import { tasbihStore } from '@/stores/tasbih-store';

import { TasbihCounter } from './TasbihCounter';

export function TasbihScreen(): ReactNode {
  const { t } = useTranslation();
  const [loadState, setLoadState] = useState<LoadState>('loading');

  useEffect(() => {
    if (loadState !== 'loading') return;
    void tasbihStore.load().then((isLoaded) => setLoadState(isLoaded ? 'loaded' : 'failed'));
  }, [loadState]);

  if (loadState === 'loaded') return <TasbihCounter />;
  return (
    <Screen title={t('adhkar.tasbih.title')} hasStorageNotice={false}>
      <LoadFallback loadState={loadState} onRetry={() => setLoadState('loading')} />
    </Screen>
  );
}
