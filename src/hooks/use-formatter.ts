import { useSyncExternalStore } from 'react';

import type { Formatter } from '@/i18n/formatter';
import { getFormatter, subscribeToFormatter } from '@/stores/formatter';

export function useFormatter(): Formatter {
  return useSyncExternalStore(subscribeToFormatter, getFormatter);
}
