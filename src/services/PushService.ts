/** A hint to fetch the live state. It carries no trip data, since a vendor can read it. */
export interface PushMessage {
  type: 'offer';
  offerId: string;
}

/** The phone's side of the server's `PushSender`. */
export interface PushService {
  /** Makes this phone the one that receives the signed-in account's messages. */
  register(): Promise<void>;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
