import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useRequest } from '@/hooks/use-request';

type RequestSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  action: () => Promise<unknown>;
  onClose: () => void;
};

/** Confirms a destructive request, shows its progress or failure, and closes when it succeeds. */
export function RequestSheet({ action, onClose, ...texts }: RequestSheetProps): ReactNode {
  const { isBusy, error, run } = useRequest();
  return (
    <ConfirmSheet
      {...texts}
      isBusy={isBusy}
      error={error}
      onConfirm={() => void run(() => action().then(onClose))}
      onClose={onClose}
    />
  );
}
