import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { getServices } from '@/services';
import type { HeadingFailure } from '@/services/heading';

type CompassFailureNoticeProps = { failure: HeadingFailure; onRetry: () => void };

export function CompassFailureNotice({ failure, onRetry }: CompassFailureNoticeProps): ReactNode {
  const { t } = useTranslation();

  async function requestPermission(): Promise<void> {
    await getServices().heading.requestPermission();
    onRetry();
  }

  const actionByFailure = {
    permissionRequired: { label: t('qibla.allowLocation'), onPress: requestPermission },
    permissionBlocked: {
      label: t('common.openSettings'),
      onPress: () => getServices().system.openSettings(),
    },
    unavailable: { label: t('common.retry'), onPress: onRetry },
  };

  return (
    <Notice
      icon={failure === 'unavailable' ? 'compass' : 'locationOff'}
      message={t(`qibla.failures.${failure}`)}
      actions={[actionByFailure[failure]]}
    />
  );
}
