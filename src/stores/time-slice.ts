/** Half a frame, which leaves the other half for a tap. */
const TIME_SLICE_MS = 8;

/** Returns a function for a long loop to await. It yields to the event loop once a time slice has elapsed. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStart <= TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = Date.now();
  };
}
