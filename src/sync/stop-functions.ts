/** Returns one function that calls each of `stopFunctions`. */
export function combineStopFunctions(stopFunctions: readonly (() => void)[]): () => void {
  return () => stopFunctions.forEach((stop) => stop());
}
