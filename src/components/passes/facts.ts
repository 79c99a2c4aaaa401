import { displayCode } from "@/domain/common/codes";
import { formatInZone, type Instant, localTime } from "@/domain/common/time";
import type { Pass } from "@/domain/passes/types";
import type { Fact, FactTile } from "@/src/components/FactTiles";
import { withZoneNote } from "@/src/components/zone-note";
import { hostAndUnit } from "./looks";

export function hostFact(pass: Pick<Pass, "hostName" | "unitLabel">): Fact {
  return { label: "Host", value: hostAndUnit(pass), icon: "home-outline" };
}

/** The tiles of a pass's ticket: always its times, and its host and code where they are wanted. */
export function passFacts(pass: Pass, wanted: { host: boolean; code: boolean }): FactTile[] {
  const moment = (label: string, at: Instant): FactTile => ({
    label: withZoneNote(label, at, pass.timeZone),
    over: formatInZone(at, pass.timeZone, "EEE dd MMM yyyy"),
    value: localTime(at, pass.timeZone),
  });
  const facts: FactTile[] = [
    { ...moment("From", pass.startAt), icon: "calendar-clock-outline" },
    { ...moment("Until", pass.endAt), icon: "calendar-check-outline" },
  ];
  if (wanted.host) facts.push(hostFact(pass));
  if (wanted.code && pass.code) {
    facts.push({ label: "Code", value: displayCode(pass.code), icon: "qrcode" });
  }
  return facts;
}
