import { REMINDERS_PER_DAY } from '@contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompanionsErrorCode } from '@/services/companions/companions-error';
import { getErrorCode } from '@/services/companions/get-error-code';

type RequestState = { isBusy: boolean; errorCode?: CompanionsErrorCode };

type Request = RequestState & {
  /** Why the last run failed, in the user's language. */
  error: string | undefined;
  /** Runs `action` unless one is already running. It never rejects. */
  run: (action: () => Promise<unknown>) => Promise<void>;
  clearError: () => void;
};

/** Tracks a backend request that the user waits for. */
export function useRequest(): Request {
  const { t } = useTranslation();
  const [{ isBusy, errorCode }, setState] = useState<RequestState>({ isBusy: false });

  async function run(action: () => Promise<unknown>): Promise<void> {
    if (isBusy) return;
    setState({ isBusy: true });
    setState({ isBusy: false, errorCode: await action().then(() => undefined, getErrorCode) });
  }

  return {
    isBusy,
    errorCode,
    error: errorCode && t(`account.errors.${errorCode}`, { reminderLimit: REMINDERS_PER_DAY }),
    run,
    clearError: () => setState((state) => (state.errorCode ? { isBusy: state.isBusy } : state)),
  };
}
