import type { NotificationType } from "./types";

/**
 * Stands in a notice for the name of its `aboutUserId`. A user's name is never copied into an
 * inbox, so that their deletion reaches every one. `cleanLine` keeps this mark out of typed text.
 */
export const THEIR_NAME = "\ufffc";

/** A notification before it has a recipient. */
export interface Notice {
  communityId: string;
  type: NotificationType;
  refId: string;
  aboutUserId?: string;
  title: string;
  body: string;
}

export function withName(text: string, name: string): string {
  return text.split(THEIR_NAME).join(name);
}
