import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';

import { DiscardSheet, Sheet } from '@/components/ui';
import { hideToast } from '@/stores/toast-store';

type FormSheetProps = ComponentProps<typeof Sheet> & { hasUnsavedText: boolean };

/** A sheet that asks for confirmation before it closes with unsaved text. */
export function FormSheet({ hasUnsavedText, onClose, children, ...sheetProps }: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  // A pending undo would change the entries that the form validates against.
  useEffect(() => hideToast(), []);
  return (
    <Sheet {...sheetProps} onClose={hasUnsavedText ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
