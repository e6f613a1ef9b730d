import { expect, test as baseTest } from '@playwright/test';

import { collectViolations } from './collect-violations';

/** Playwright's `test`, which also fails on a request that leaves localhost and on an uncaught page error. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const violations = await collectViolations(context);
    await runTest(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
