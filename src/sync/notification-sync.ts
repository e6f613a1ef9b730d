export function registerBackgroundHandlers(): () => void {
  return () => undefined;
}
export function startNotificationSync(): () => void {
  return () => undefined;
}
