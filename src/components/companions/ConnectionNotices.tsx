import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useUnsentChangeCount } from '@/hooks/use-signed-in-user';
import {
  reconnectCompanions,
  selectIsOffline,
  useCompanionsStatusStore,
} from '@/stores/companions-status-store';

/** Reports a lost connection and the unsent changes. A change whose request is in progress is not reported. */
export function ConnectionNotices({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const status = useCompanionsStatusStore();
  const unsentCount = useUnsentChangeCount(userId);
  const isOffline = selectIsOffline(status);
  const hasListenerFailed = status.listenerState === 'failed';
  return (
    <>
      {isOffline && <Notice tone="neutral" icon="offline" message={t('companions.connection.offline')} />}
      {hasListenerFailed && !isOffline && (
        <Notice
          tone="negative"
          message={t('companions.connection.failed')}
          actions={[{ label: t('common.retry'), onPress: reconnectCompanions }]}
        />
      )}
      {unsentCount > 0 && (isOffline || hasListenerFailed || status.hasSendFailed) && (
        <Notice
          tone="current"
          icon="sync"
          title={t('companions.connection.unsent', { count: unsentCount })}
          message={t('companions.connection.unsentDetail')}
        />
      )}
    </>
  );
}
