import { displayCode } from "@/domain/common/codes";
import { displayWindow, displayZone } from "@/domain/common/time";
import type { Community } from "@/domain/communities/types";
import type { Pass } from "./types";
import { visitorsTitle } from "./wording";

/** What a visitor is sent. A pass has one, and so does a regular. */
export interface Ticket {
  /** "Gate pass for Ana Cruz". */
  title: string;
  code: string;
  link: string;
  /** The community's name first, then its address and the times. */
  lines: string[];
}

/** Null for a viewer who may not see the code. */
export function passTicket(pass: Pass, place: Pick<Community, "name" | "address">): Ticket | null {
  if (!pass.code || !pass.link) return null;
  const times = displayWindow(pass.startAt, pass.endAt, pass.timeZone);
  return {
    title: `Gate pass for ${visitorsTitle(pass.visitors)}`,
    code: pass.code,
    link: pass.link,
    // The zone is always named, since nobody knows where the message will be read.
    lines: [place.name, place.address, `${times} (${displayZone(pass.timeZone)})`],
  };
}

export function ticketText({ title, code, link, lines }: Ticket): string {
  return [
    title,
    `Code: ${displayCode(code)}`,
    "",
    ...lines,
    "",
    "Show this at the gate:",
    link,
  ].join("\n");
}
