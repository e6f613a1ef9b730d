/** Wraps `text` in first-strong isolate marks, so that it cannot reorder the sentence around it. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Isolates `email` for display, with a line break opportunity before its "@" and each dot that precedes it. */
export function formatEmail(email: string): string {
  return isolateDirection(email.replace(/(?=@|\..*@)/g, '\u200b'));
}
