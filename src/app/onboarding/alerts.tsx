import type { ReactNode } from 'react';

import { Button, Screen } from '@/components/ui';
import { completeOnboarding } from '@/stores/onboarding';

export default function AlertsScreen(): ReactNode {
  return (
    <Screen title="">
      <Button label="…" onPress={completeOnboarding} />
    </Screen>
  );
}
