import { useState, type ComponentProps, type ReactNode } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

type FormSheetProps = ComponentProps<typeof Sheet> & { hasUnsavedText: boolean };

/** A sheet that asks for confirmation before it closes with unsaved text. */
export function FormSheet({ hasUnsavedText, onClose, children, ...sheetProps }: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...sheetProps} onClose={hasUnsavedText ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
