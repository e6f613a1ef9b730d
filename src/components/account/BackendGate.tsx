import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadFallback, Screen } from '@/components/ui';
import { hydrateCompanionsStores } from '@/stores/account-store';
import { isCompanionsAvailable, useCompanionsStatusStore } from '@/stores/companions-status-store';

type BackendGateProps = { title: string; children: ReactNode };

/** Renders the screen `children` in a build with a backend, once the stored account has been read. */
export function BackendGate({ title, children }: BackendGateProps): ReactNode {
  const { t } = useTranslation();
  const loadState = useCompanionsStatusStore((status) => status.loadState);
  if (!isCompanionsAvailable()) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="offline"
          tone="neutral"
          title={t('account.unavailable.title')}
          message={t('account.unavailable.message')}
        />
      </Screen>
    );
  }
  if (loadState === 'loaded') return children;
  return (
    <Screen title={title} hasStorageNotice={false}>
      <LoadFallback loadState={loadState} onRetry={hydrateCompanionsStores} />
    </Screen>
  );
}
