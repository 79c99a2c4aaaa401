import { countOf, dotted } from "@/domain/common/text";
import { displayMoment, displayZone } from "@/domain/common/time";
import { A_ROLE, ROLE_LABELS } from "@/domain/communities/roles";
import type { FoundVia } from "@/domain/gate/types";
import type { EntryRefusal, Verdict } from "@/domain/passes/types";
import { VERDICT_LABELS } from "@/domain/passes/verdict";
import type { AuditAction, EventDetail } from "./actions";
import type { RecordEvent, Verification } from "./types";

/** Who acted, when the server did by itself. */
export const AUTOMATIC = "Gatelight";
export const NEVER_CHECKED_OUT = "Not checked out";
export const NOT_A_HEAD = "That is not a chain head from an export of this community";

const REFUSALS: Record<Verdict | EntryRefusal, string> = {
  ...VERDICT_LABELS,
  banned: "On the ban list",
  already_inside: "Already inside",
  already_used: "Already used",
};
const WAYS: Record<FoundVia | "link", string> = {
  scan: "QR scanned",
  typed: "Code typed",
  search: "Found by search",
  walk_in: "Walk-in",
  link: "Answered from an e-mail or text",
};
const CAUSES = {
  membership_ended: "The host's membership ended",
  regular: "A regular's day pass",
  asked_another: "Another member of the unit was asked",
};
const NEW_DETAILS = { name: "New name", address: "New address", timeZone: "New time zone" };
const SWITCHES = { requiresPassApproval: "Pass approval", allowsReentry: "Re-entry" };

type Value = EventDetail[string];
type Phrase = string | false | undefined;

const word = (words: Record<string, string>, code: Value): Phrase =>
  typeof code === "string" && (words[code] ?? code);
const counted = (count: Value, one: string): Phrase =>
  typeof count === "number" && countOf(count, one);
const codesIn = (value: Value): string[] => (Array.isArray(value) ? value : []);
const after = (start: string, rest: Phrase): Phrase => !!rest && `${start} ${rest}`;

type Note = (detail: EventDetail) => Phrase[];

const inRole: Note = ({ role }) => [word(ROLE_LABELS, role)];
const asRole: Note = ({ role }) => [after("As", word(A_ROLE, role))];
const sentOn: Note = ({ status }) => [status === "pending" && "Sent for approval"];

/** What only some actions say. Details that many actions share are read in `eventNote`. */
const OWN_NOTES: Partial<Record<AuditAction, Note>> = {
  settings_changed: (detail) =>
    codesIn(detail.fields).map((field) =>
      field in SWITCHES
        ? `${word(SWITCHES, field)} turned ${detail[field] ? "on" : "off"}`
        : word(NEW_DETAILS, field),
    ),
  membership_requested: asRole,
  membership_approved: asRole,
  membership_rejected: inRole,
  membership_removed: inRole,
  membership_left: inRole,
  membership_changed: ({ fields, role, by }) => [
    codesIn(fields).includes("role") && after("Became", word(A_ROLE, role)),
    codesIn(fields).includes("unitLabel") && "Unit changed",
    by === "operator" && "Appointed by the server's operator",
  ],
  pass_created: sentOn,
  pass_edited: sentOn,
  regular_created: sentOn,
  regular_edited: sentOn,
  entry_refused: ({ reason }) => [word(REFUSALS, reason)],
  namesake_cleared: () => ["Not the same person"],
  roster_imported: ({ rows, invited, corrected }) => [
    counted(rows, "row"),
    counted(invited, "invitation"),
    corrected !== 0 && counted(corrected, "correction"),
  ],
  update_posted: ({ recipients }) => [after("Sent to", counted(recipients, "member"))],
  record_exported: ({ view, filters }) => [
    view === "inside" ? "Who was inside" : "Events",
    after("Filtered by", codesIn(filters).join(", ")),
  ],
};

/** What an event's detail says, in words. Empty where it says nothing. */
export function eventNote({
  action,
  detail,
  reason,
}: Pick<RecordEvent, "action" | "detail" | "reason">): string {
  return dotted(
    ...(OWN_NOTES[action]?.(detail) ?? []),
    word(WAYS, detail.via),
    word(CAUSES, detail.cause),
    reason && `Reason: ${reason}`,
  );
}

/** The outcome of a verification's last step. */
export function verificationText(
  { checked, tampering }: Verification,
  zone: string,
): { title: string; body: string } {
  if (!tampering) {
    return {
      title: "The record is intact",
      body: `${countOf(checked, "event")} checked. None was altered, removed or reordered.`,
    };
  }
  const { kind, seq, soundUntil } = tampering;
  if (kind === "cut") {
    return {
      title: "The end of the record was cut off",
      body: `Event ${seq} of the export is gone. Compare the two to see what else is missing.`,
    };
  }
  const until = soundUntil && `${displayMoment(soundUntil, zone)} ${displayZone(zone)}`;
  return {
    title: `Event ${seq} was ${kind}`,
    body: until
      ? `The record is intact up to event ${checked} (${until}).`
      : "The record is broken from its first event.",
  };
}
