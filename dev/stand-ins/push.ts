import type { PushSender } from '@/services/companions/push-sender';

export type PushStandIn = PushSender & { token: string | null };

/** The emulated functions record each push to this token in `devOutbox`. */
export function createPushStandIn(): PushStandIn {
  // The server keeps a token in one profile only, so each stand-in needs its own.
  const token = `dev-push-token-${Math.random().toString(36).slice(2)}`;
  const standIn: PushStandIn = {
    token: null,
    register: async () => (standIn.token = token),
    unregister: async () => {
      standIn.token = null;
    },
  };
  return standIn;
}
