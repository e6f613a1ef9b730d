import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';

export function RequestError({ error }: { error: string | undefined }): ReactNode {
  return error === undefined ? null : <Notice tone="negative" message={error} />;
}
