/** The data of a push notification. Tapping the notification opens the companion `companionId`. */
export interface PushData {
  companionId: string;
  messageId: string;
}
