import { setTimeout as delay } from 'node:timers/promises';

import type { Observer, Unsubscribe } from '@/services/companions/companions-types';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assertion` until it passes and returns its result, or rethrows its last failure at the timeout. */
export async function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}

/**
 * Subscribes and resolves at the first value from the server, or rejects with the subscription's error.
 * The result's `value` stays current. The emulator can miss a write made before that first value.
 */
export function observeValue<Value>(subscribe: (observer: Observer<Value>) => Unsubscribe) {
  return new Promise<{ value: Value; isFromCache: boolean; unsubscribe: Unsubscribe }>((resolve, reject) => {
    const latest = {
      value: undefined as Value,
      isFromCache: true,
      unsubscribe: subscribe({
        onValue(value, { isFromCache }) {
          Object.assign(latest, { value, isFromCache });
          if (!isFromCache) resolve(latest);
        },
        onError: reject,
      }),
    };
  });
}

export async function readOnce<Value>(subscribe: (observer: Observer<Value>) => Unsubscribe) {
  const { value, unsubscribe } = await observeValue(subscribe);
  unsubscribe();
  return value;
}

/** Returns `ok` or the error code of each promise, sorted. */
export async function collectOutcomes(promises: Promise<unknown>[]) {
  const results = await Promise.allSettled(promises);
  return results.map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code)).sort();
}
