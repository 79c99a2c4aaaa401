import { countOf } from "@/domain/common/text";
import { displayMoment, displayZone } from "@/domain/common/time";
import { ROLE_LABELS } from "@/domain/communities/roles";
import type { FoundVia } from "@/domain/gate/types";
import type { EntryRefusal, Verdict } from "@/domain/passes/types";
import { VERDICT_LABELS } from "@/domain/passes/verdict";
import type { AuditAction, EventDetail } from "./actions";
import type { RecordEvent, Tampering, Verification } from "./types";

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
  regular: "One day of a regular",
  asked_another: "Another member of the unit was asked",
};
const FIELDS = {
  name: "name",
  address: "address",
  timeZone: "time zone",
  requiresPassApproval: "pass approval",
  allowsReentry: "re-entry",
  role: "role",
  unitLabel: "unit",
};

type Value = EventDetail[string];
type Phrase = string | false | undefined;

const word = (words: Record<string, string>, code: Value): Phrase =>
  typeof code === "string" && (words[code] ?? code);
const counted = (count: Value, one: string): Phrase =>
  typeof count === "number" && countOf(count, one);
const listed = (start: string, codes: Value, show: (code: string) => Phrase = String): Phrase =>
  Array.isArray(codes) && codes.length > 0 && `${start} ${codes.map(show).join(", ")}`;

function changes(detail: EventDetail): Phrase {
  return listed("Changed", detail.fields, (field) => {
    const setting = detail[field];
    const state = typeof setting === "boolean" ? ` to ${setting ? "on" : "off"}` : "";
    return `${word(FIELDS, field)}${state}`;
  });
}

/** What only some actions say. Details that many actions share are read in `eventNote`. */
const OWN_NOTES: Partial<Record<AuditAction, (detail: EventDetail) => Phrase[]>> = {
  entry_refused: ({ reason }) => [word(REFUSALS, reason)],
  roster_imported: ({ rows, invited, corrected }) => [
    counted(rows, "row"),
    counted(invited, "invitation"),
    corrected !== 0 && counted(corrected, "correction"),
  ],
  update_posted: ({ recipients }) => [counted(recipients, "recipient")],
  record_exported: ({ view, filters }) => [
    view === "inside" ? "Who was inside" : "Events",
    listed("Filtered by", filters),
  ],
};

/** What an event's detail says, in words. Empty where it says nothing. */
export function eventNote({
  action,
  detail,
  reason,
}: Pick<RecordEvent, "action" | "detail" | "reason">): string {
  return [
    ...(OWN_NOTES[action]?.(detail) ?? []),
    changes(detail),
    word(ROLE_LABELS, detail.role),
    detail.status === "pending" && "Waits for approval",
    detail.by === "operator" && "Appointed by the server's operator",
    word(WAYS, detail.via),
    word(CAUSES, detail.cause),
    reason && `Reason: ${reason}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

const FINDINGS: Record<Tampering["kind"], string> = {
  altered: "was altered",
  removed: "was removed",
  reordered: "was reordered",
  cut: "of the export is gone: the record's tail was cut",
};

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
  const title = `Event ${seq} ${FINDINGS[kind]}`;
  if (kind === "cut")
    return { title, body: "Compare the record with the export to see what is missing." };
  const until = soundUntil && `${displayMoment(soundUntil, zone)} ${displayZone(zone)}`;
  return {
    title,
    body: until
      ? `The record is sound up to event ${checked}, of ${until}.`
      : "The record is broken from its first event.",
  };
}
