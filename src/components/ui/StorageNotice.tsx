import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  acknowledgeQuarantinedKeys,
  retryStorageOperations,
  useStorageStatusStore,
} from '@/stores/persistence';

import { Notice } from './Notice';

/** Reports a failed write, a failed read or a quarantined value. Renders nothing while there is none. */
export function StorageNotice(): ReactNode {
  const { t } = useTranslation();
  const { unsavedKeys, unreadKeys, quarantinedKeys } = useStorageStatusStore();
  const retryActions = [{ label: t('common.retry'), onPress: retryStorageOperations }];

  if (unsavedKeys.length > 0)
    return <Notice tone="negative" message={t('storage.unsaved')} actions={retryActions} />;
  if (unreadKeys.length > 0)
    return <Notice tone="negative" message={t('storage.unread')} actions={retryActions} />;
  if (quarantinedKeys.length === 0) return null;
  return (
    <Notice
      tone="negative"
      message={t('storage.quarantined')}
      actions={[{ label: t('storage.acknowledge'), onPress: acknowledgeQuarantinedKeys }]}
    />
  );
}
