import { createTimeSlicer } from '../time-slice';

/** `fraction` is from 0 to 1, in steps of 0.01. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function for a long loop to await. It calls `onProgress` and lets React draw the result. */
export function createProgressReporter(onProgress?: ProgressListener): (fraction: number) => Promise<void> {
  const yieldIfDue = createTimeSlicer();
  return (fraction) => {
    onProgress?.(Math.floor(fraction * 100) / 100);
    return yieldIfDue();
  };
}
