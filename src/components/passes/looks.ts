import { displayWindow } from "@/domain/common/time";
import { type Errand, ERRANDS } from "@/domain/passes/presets";
import type { Pass } from "@/domain/passes/types";
import { visitorsTitle } from "@/domain/passes/wording";
import type { IdentityProps } from "@/src/components/Identity";
import { withZoneNote } from "@/src/components/zone-note";
import type { IconName } from "@/src/theme";

export const ERRAND_ICONS: Record<Errand, IconName> = {
  delivery: "truck-delivery-outline",
  taxi: "taxi",
};

/** The disc and the title that say whose pass it is. */
export function passIdentity(
  { visitors }: Pass,
  leadId?: string,
): Pick<IdentityProps, "name" | "title" | "icon"> {
  const title = visitorsTitle(
    [...visitors].sort((a, b) => Number(b.id === leadId) - Number(a.id === leadId)),
  );
  const errand = (Object.keys(ERRANDS) as Errand[]).find(
    (kind) => ERRANDS[kind].visitorName === title,
  );
  const icon = visitors.length > 1 ? "account-group-outline" : errand && ERRAND_ICONS[errand];
  return { name: title, title, icon };
}

export function passTimes({ startAt, endAt, timeZone }: Pass): string {
  return withZoneNote(displayWindow(startAt, endAt, timeZone), startAt, timeZone);
}

export function hostAndUnit({ hostName, unitLabel }: Pass): string {
  return unitLabel ? `${hostName}, ${unitLabel}` : hostName;
}
