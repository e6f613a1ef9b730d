import type { CompanionsBackend } from '@/services/companions/companions-backend';

/** One user's connection to the backend, from Auth's confirmation until sign-out or a reconnect. */
export type Session = {
  backend: CompanionsBackend;
  userId: string;
  /** Check after each `await`: the result of a session that has ended must not be stored. */
  isActive: () => boolean;
};
