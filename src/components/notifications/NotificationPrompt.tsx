import type { ReactNode } from 'react';

export function NotificationPrompt(): ReactNode {
  return null;
}
