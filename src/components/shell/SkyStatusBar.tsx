import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Makes the status bar light while a screen with a sky at its top is focused. */
export function SkyStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
