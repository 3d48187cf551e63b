export interface LocalNotification {
  /** Notifications with equal ids have the same time and content. */
  id: string;
  deliverAt: Date;
  title: string;
  body: string;
  /** Passed to the tap listener. */
  payload: string;
}

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  /** Opens the page on which the user can grant a refused permission. */
  openSystemSettings(): Promise<void>;
  /** Makes `notifications` the only pending ones. Calls must not overlap. */
  replacePending(notifications: readonly LocalNotification[]): Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  removeAll(): Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns the cleanup. */
  subscribeToTaps(listener: (payload: unknown) => void): () => void;
}
