import { TIME_TO_ANSWER, TIME_TO_ENTER } from "@/domain/walk-ins/rules";
import { type Notification, NOTIFICATION_TARGETS } from "./types";

/** The app's screen for a notification: where to act while there is still time, else what it is about. */
export function destinationOf({ type, refId, createdAt }: Notification, now: Date): string {
  const age = now.getTime() - Date.parse(createdAt);
  if (type === "walk_in" && age < TIME_TO_ANSWER) return "/requests?segment=walk-ins";
  if (type === "visit_confirmed" && age < TIME_TO_ENTER) return "/?segment=gate";
  if (type === "membership_request") return "/requests?segment=members";
  if (type === "membership_approved") return "/";
  switch (NOTIFICATION_TARGETS[type]) {
    case "pass":
      return `/passes/${refId}`;
    case "regular":
      return `/regulars/${refId}`;
    case "membership":
      return "/communities";
    default:
      return "/notifications";
  }
}
