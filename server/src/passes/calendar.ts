import { createEvent } from "ics";
import { displayCode } from "@/domain/common/codes";
import type { Community } from "@/domain/communities/types";
import type { PassRecord } from "@/domain/passes/types";

/** The visit as an iCalendar file. Its id and sequence let a calendar take an edit as an update. */
export function calendarFile(pass: PassRecord, place: Pick<Community, "name" | "address">): string {
  const { error, value } = createEvent({
    productId: "-//Gatelight//Visitor pass//EN",
    uid: pass.id,
    sequence: pass.version,
    title: `Visit to ${place.name}`,
    location: `${place.name}, ${place.address}`,
    description: `Gate code: ${displayCode(pass.code)}\nYour pass: ${pass.link}`,
    start: Date.parse(pass.startAt),
    end: Date.parse(pass.endAt),
    startOutputType: "utc",
    status: pass.status === "pending" ? "TENTATIVE" : "CONFIRMED",
    classification: "PRIVATE",
  });
  if (value === null) throw new Error("A calendar file could not be made", { cause: error });
  return value;
}
