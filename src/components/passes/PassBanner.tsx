import type { ReactNode } from "react";
import { displayCode } from "@/domain/common/codes";
import { formatInZone, type Instant } from "@/domain/common/time";
import type { Community } from "@/domain/communities/types";
import { passTicket } from "@/domain/passes/share";
import type { Pass } from "@/domain/passes/types";
import { BannerCard } from "@/src/components/BannerCard";
import { type Fact, FactTiles } from "@/src/components/FactTiles";
import { withZoneNote } from "@/src/components/zone-note";
import { hostAndUnit } from "./looks";
import { ShareTicket } from "./ShareTicket";
import { TicketCode } from "./TicketCode";

interface Props {
  pass: Pass;
  place: Pick<Community, "name" | "address">;
  /** Whether its QR is still worth showing and sending. */
  usable: boolean;
}

export function PassBanner({ pass, place, usable }: Props): ReactNode {
  const ticket = usable ? passTicket(pass, place) : null;
  const time = (at: Instant): string =>
    withZoneNote(formatInZone(at, pass.timeZone, "dd MMM yyyy'\n'EEE HH:mm"), at, pass.timeZone);
  const facts: Fact[] = [
    { label: "From", value: time(pass.startAt), icon: "calendar-clock-outline" },
    { label: "Until", value: time(pass.endAt), icon: "calendar-check-outline" },
    { label: "Host", value: hostAndUnit(pass), icon: "home-outline" },
  ];
  if (pass.code && !ticket)
    facts.push({ label: "Code", value: displayCode(pass.code), icon: "qrcode" });
  return (
    <BannerCard title={place.name} line={place.address} lineIcon="map-marker-outline">
      {ticket && <TicketCode code={ticket.code} />}
      {ticket && <ShareTicket ticket={ticket} />}
      <FactTiles facts={facts} />
    </BannerCard>
  );
}
