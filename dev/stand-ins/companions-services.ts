import { useEffect } from 'react';

import type { CompanionsServices, QrPreviewProps } from '@/services/companions-services';
import { signInWithPassword } from '@/stores/account-store';

import { getTestEmail, MAIN_TEST_USERNAME, TEST_PASSWORD } from '../emulators/test-logins';
import { createBackendStandIn, type BackendStandIn } from './backend';
import { createPushStandIn, type PushStandIn } from './push';

type ConnectivityStandIn = CompanionsServices['connectivity'] & { setOnline: (isOnline: boolean) => void };
type QrScannerStandIn = CompanionsServices['qrScanner'] & {
  isPermitted: boolean;
  scan: (text: string) => void;
};
type TextSharingStandIn = CompanionsServices['textSharing'] & {
  copiedTexts: string[];
  sharedTexts: string[];
};

type CompanionsStandIns = CompanionsServices & {
  companionsBackend: BackendStandIn;
  /** Signs in as the main test login without the form. Requires a started app. */
  signInSampleUser: () => Promise<void>;
  push: PushStandIn;
  connectivity: ConnectivityStandIn;
  qrScanner: QrScannerStandIn;
  textSharing: TextSharingStandIn;
};

function createConnectivityStandIn(): ConnectivityStandIn {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isDeviceOnline = true;
  return {
    watch: (listener) => {
      listeners.add(listener);
      listener(isDeviceOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (isOnline) => {
      isDeviceOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createQrScannerStandIn(): QrScannerStandIn {
  const listeners = new Set<QrPreviewProps['onScan']>();

  function Preview({ onScan }: QrPreviewProps): null {
    useEffect(() => {
      listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  const standIn: QrScannerStandIn = {
    isPermitted: true,
    requestPermission: async () => standIn.isPermitted,
    hasPermission: async () => standIn.isPermitted,
    Preview,
    scan: (text) => listeners.forEach((listener) => listener(text)),
  };
  return standIn;
}

function createTextSharingStandIn(): TextSharingStandIn {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  return {
    copiedTexts,
    sharedTexts,
    copy: async (text) => copiedTexts.push(text),
    share: async (text) => sharedTexts.push(text),
  };
}

export function createCompanionsStandIns(): CompanionsStandIns {
  const companionsBackend = createBackendStandIn();
  return {
    companionsBackend,
    loadCompanionsBackend: async () => companionsBackend,
    signInSampleUser: () => signInWithPassword(getTestEmail(MAIN_TEST_USERNAME), TEST_PASSWORD),
    push: createPushStandIn(),
    connectivity: createConnectivityStandIn(),
    qrScanner: createQrScannerStandIn(),
    textSharing: createTextSharingStandIn(),
  };
}
