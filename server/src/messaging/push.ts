export interface PushMessage {
  type: 'offer';
  offerId: string;
}

/** Wakes a phone whose app is not running. A vendor's sender implements this. */
export interface PushSender {
  sendPush(userId: string, message: PushMessage): Promise<void>;
}
