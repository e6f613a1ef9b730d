import type { Page } from '@playwright/test';

/** Shorter than the one second between two ticks of a countdown. */
const IDLE_INTERVAL_MS = 300;
/** A screen that animates continuously is accepted as it is after this time. */
const STABILITY_TIMEOUT_MS = 3_000;

/** Waits until the fonts have loaded and the document has stopped changing. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleIntervalMs, timeoutMs }) => {
      await document.fonts.ready;
      await new Promise((resolve) => {
        let idleTimer = setTimeout(resolve, idleIntervalMs);
        setTimeout(resolve, timeoutMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleIntervalMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
      });
    },
    { idleIntervalMs: IDLE_INTERVAL_MS, timeoutMs: STABILITY_TIMEOUT_MS },
  );
}
