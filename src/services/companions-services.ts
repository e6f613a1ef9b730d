import type { ComponentType } from 'react';

import type { CompanionsBackend } from './companions/companions-backend';
import type { PushSender } from './companions/push-sender';

export type QrPreviewProps = {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
};

export type CompanionsServices = {
  /** Resolves to the same backend at every call. Null in a build without a Firebase configuration. */
  loadCompanionsBackend: (() => Promise<CompanionsBackend>) | null;
  push: PushSender;
  connectivity: {
    /** Reports whether the device has a network, first and after each change. Returns the unsubscribe function. */
    watch: (listener: (isOnline: boolean) => void) => () => void;
  };
  qrScanner: {
    /** Prompts if the system allows it, and resolves to whether the camera may be used. */
    requestPermission: () => Promise<boolean>;
    hasPermission: () => Promise<boolean>;
    /** The camera's picture, which fills its parent. */
    Preview: ComponentType<QrPreviewProps>;
  };
  textSharing: {
    copy: (text: string) => Promise<unknown>;
    /** Opens the system share sheet. */
    share: (text: string) => Promise<unknown>;
  };
};
