import { useEffect, useState } from 'react';

import { getServices } from '@/services';
import { subscribeToForeground } from '@/sync/app-state';

/** Asks for the camera once, and reads the permission again on returning from the system settings. Null until answered. */
export function useCameraPermission(): boolean | null {
  const [isPermitted, setIsPermitted] = useState<boolean | null>(null);
  useEffect(() => {
    const { qrScanner } = getServices();
    void qrScanner.requestPermission().then(setIsPermitted);
    return subscribeToForeground(
      () => void qrScanner.hasPermission().then((isGranted) => isGranted && setIsPermitted(true)),
    );
  }, []);
  return isPermitted;
}
