import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { retryStorageOperations, type LoadState } from '@/stores/persistence';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

type LoadFallbackProps = { loadState: Exclude<LoadState, 'loaded'>; onRetry?: () => void };

/** Shown instead of stored records that are still loading or could not be read. */
export function LoadFallback({ loadState, onRetry = retryStorageOperations }: LoadFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (loadState === 'loading') return <Skeleton height={180} />;
  return (
    <EmptyState
      icon="error"
      tone="negative"
      title={t('storage.loadFailedTitle')}
      message={t('storage.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
