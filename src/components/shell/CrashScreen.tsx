import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

import { AppFrame } from './AppFrame';

/** Replaces the root layout after a render error, so it provides its own frame. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppFrame>
      <Screen>
        <EmptyState
          icon="error"
          tone="negative"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Screen>
    </AppFrame>
  );
}
