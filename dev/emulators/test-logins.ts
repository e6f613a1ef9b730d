export const TEST_PASSWORD = 'deemah-test';

/** The account to sign in with: it has companions, a request, messages and challenges. */
export const MAIN_TEST_USERNAME = 'test_main';

export function getTestEmail(username: string): string {
  return `${username}@example.test`;
}
