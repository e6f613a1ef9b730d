import type { ServerErrorCode } from '@contract/error-codes';

export type CompanionsErrorCode =
  | ServerErrorCode
  /** The server could not be reached. */
  | 'offline'
  /** No answer within 15 s. The operation may still take effect. */
  | 'timeout'
  /** The security rules denied the operation. Repeating it does not help. */
  | 'refused'
  | 'emailInUse'
  | 'wrongCredentials'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'recentSignInRequired';

/** The only error that a `CompanionsBackend` throws or reports. `message` is for logs, not for users. */
export class CompanionsError extends Error {
  readonly code: CompanionsErrorCode;

  constructor(code: CompanionsErrorCode, options?: ErrorOptions) {
    super(`Companions backend operation failed with code "${code}"`, options);
    this.name = 'CompanionsError';
    this.code = code;
  }
}
