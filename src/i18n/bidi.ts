/** Wraps `text` in first-strong isolate marks, so that it cannot reorder the sentence around it. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}
