import type { Notification } from "@/domain/inbox/types";

/** The system's own notification banners. */
export interface Alerts {
  /** The system asks the user once, and remembers the answer. */
  askPermission(): Promise<void>;
  /** False if the user has not allowed them. */
  show(notification: Notification): Promise<boolean>;
  /** Reports taps, the one that started the app included. Returns a way to stop. */
  onOpen(handler: (notification: Notification) => void): () => void;
  clear(): Promise<void>;
}
