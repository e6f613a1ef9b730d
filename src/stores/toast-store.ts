import { create } from 'zustand';

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

type ToastState = {
  toast: Toast | null;
  /** The mounted hosts, in order. A modal covers the root's host, so only the last one shows the toast. */
  hostIds: readonly string[];
};

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Makes `hostId` the topmost host. Returns the function that removes it. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

/** Shows `toast` above the current screen, replacing the previous one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
