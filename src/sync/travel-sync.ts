export function startTravelSync(): () => void {
  return () => undefined;
}
