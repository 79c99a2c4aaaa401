import { Refusal } from "@/domain/api/refusal";
import { DAY, type Instant, later } from "@/domain/common/time";
import { EMPTY_PROFILE } from "./profile";
import { DELETED_USER, type User } from "./types";

export const DAYS_UNTIL_PURGE = 7;

export function purgeTime(deletionRequestedAt: Instant): Date {
  return later(deletionRequestedAt, DAYS_UNTIL_PURGE * DAY);
}

/** Makes a function that takes a user's details out of any answer that the API once gave. */
export function withoutDetailsOf(user: User): (answer: unknown) => unknown {
  const contacts = [user.phone, user.contactEmail, user.signInEmail, user.signInPhone];
  const address = JSON.stringify(user.address);
  return function strip(value: unknown): unknown {
    if (!value) return value;
    if (typeof value === "string") {
      if (value === user.fullName) return DELETED_USER;
      return contacts.includes(value) ? "" : value;
    }
    if (typeof value !== "object") return value;
    if (Array.isArray(value)) return value.map(strip);
    if ("street" in value && JSON.stringify(value) === address) return EMPTY_PROFILE.address;
    return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, strip(part)]));
  };
}

export function deletionRequested(): Refusal {
  return new Refusal(403, "deletion_requested", "This account is being deleted");
}
