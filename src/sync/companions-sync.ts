export function startCompanionsSync(): () => void {
  return () => undefined;
}
