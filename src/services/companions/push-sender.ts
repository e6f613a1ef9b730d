/** The client side of push delivery. The Cloud Functions implement `send`. */
export interface PushSender {
  /**
   * Returns this installation's push token, or null if notification permission is denied. The token is
   * opaque to the backend, which passes it to the push gateway. Call it only if `isPushAvailable`.
   */
  register(): Promise<string | null>;
  /** Invalidates the token on the device, so that pushes stop even after an offline sign-out. */
  unregister(): Promise<void>;
}
