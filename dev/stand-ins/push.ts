import type { PushSender } from '@/services/companions/push-sender';

export type PushStandIn = PushSender & { token: string | null };

/** The emulated functions record each push to this token in `devOutbox`. */
export function createPushStandIn(): PushStandIn {
  const standIn: PushStandIn = {
    token: null,
    register: async () => (standIn.token = 'dev-push-token'),
    unregister: async () => {
      standIn.token = null;
    },
  };
  return standIn;
}
