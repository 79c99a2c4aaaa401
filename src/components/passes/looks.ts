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

const UNBROKEN_SPACE = "\u00a0";

/** Whose pass it is, with "and 3 others" kept on one line. `leadId` is the visitor to name first. */
export function passTitle({ visitors }: Pass, leadId?: string): string {
  return visitorsTitle(
    [...visitors].sort((a, b) => Number(b.id === leadId) - Number(a.id === leadId)),
  ).replace(/and \d+ others$/, (others) => others.replace(/ /g, UNBROKEN_SPACE));
}

/** The disc and the title that lead a pass's card. */
export function passIdentity(pass: Pass, leadId?: string): Pick<IdentityProps, "name" | "icon"> {
  const name = passTitle(pass, leadId);
  const errand = (Object.keys(ERRANDS) as Errand[]).find(
    (kind) => ERRANDS[kind].visitorName === name,
  );
  const icon = pass.visitors.length > 1 ? "account-group-outline" : errand && ERRAND_ICONS[errand];
  return { name, icon };
}

export function passTimes({ startAt, endAt, timeZone }: Pass, now: Date): string {
  return withZoneNote(displayWindow(startAt, endAt, timeZone, now), startAt, timeZone);
}

export function hostAndUnit({ hostName, unitLabel }: Pick<Pass, "hostName" | "unitLabel">): string {
  return unitLabel ? `${hostName}, ${unitLabel}` : hostName;
}
