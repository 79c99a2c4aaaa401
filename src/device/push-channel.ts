import type { Notification } from "@/domain/inbox/types";

export type PushPermission = "granted" | "denied" | "undetermined";

/** A way for notifications to reach the app besides the live feed. The release has none. */
export interface PushChannel {
  /** Starts delivery to this device, which the server knows by `token`. */
  register(token: string): Promise<void>;
  /** Returns a way to stop listening. */
  onMessage(handler: (notification: Notification) => void): () => void;
  permissionState(): Promise<PushPermission>;
}
