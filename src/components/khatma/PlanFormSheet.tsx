import { useEffect, type ComponentProps, type ReactNode } from 'react';

import { FormSheet } from '@/components/ui';
import { hideToast } from '@/stores/toast-store';

/** A `FormSheet` that hides the toast, whose undo action would change the entries that the form validates against. */
export function PlanFormSheet(props: ComponentProps<typeof FormSheet>): ReactNode {
  useEffect(() => hideToast(), []);
  return <FormSheet {...props} />;
}
