import { isInside } from "@/domain/gate/card";
import type { GateAnswer } from "@/domain/gate/types";
import { gateTime } from "@/domain/gate/wording";
import type { Pass } from "@/domain/passes/types";
import { VERDICT_LABELS } from "@/domain/passes/verdict";
import { visitorsTitle } from "@/domain/passes/wording";
import type { IconName, Tone } from "@/src/theme";

/** What a guard must take in at a glance. It is good only when the gate can simply be opened. */
export interface Standing {
  title: string;
  line: string;
  tone: Exclude<Tone, "info">;
  icon: IconName;
}

const NOBODY_LEFT = "Nobody is left to admit";

function standingOfValid(pass: Pass, now: Date): Standing {
  const { visitors } = pass;
  const title = VERDICT_LABELS.valid;
  const banned = visitors.filter(({ ban }) => ban);
  const ban = `${visitorsTitle(banned)} ${banned.length === 1 ? "is" : "are"} on the ban list`;
  if (visitors.some(({ canEnter }) => canEnter)) {
    if (banned.length > 0) return { title, line: `But ${ban}`, tone: "warn", icon: "alert" };
    const line = `Until ${gateTime(pass.endAt, pass.timeZone, now)}`;
    return { title, line, tone: "good", icon: "check-circle" };
  }
  if (banned.length > 0) {
    const line = banned.length === visitors.length ? "Do not admit" : NOBODY_LEFT;
    return { title: "Banned", line, tone: "danger", icon: "cancel" };
  }
  return visitors.some(isInside)
    ? { title: "Already inside", line: NOBODY_LEFT, tone: "warn", icon: "alert" }
    : { title: "Already used", line: NOBODY_LEFT, tone: "danger", icon: "close-circle" };
}

export function standingOf({ verdict, pass, regular }: GateAnswer, now: Date): Standing {
  const title = VERDICT_LABELS[verdict];
  if (!pass || verdict === "unknown_code") {
    return { title, line: "No pass here has this code", tone: "danger", icon: "help-circle" };
  }
  const at = (moment: string): string => gateTime(moment, pass.timeZone, now);
  const wait = (line: string): Standing => ({ title, line, tone: "warn", icon: "clock" });
  const stop = (line: string): Standing => ({ title, line, tone: "danger", icon: "close-circle" });
  const walkIn = pass.origin === "walk_in";
  if (regular?.paused) return stop("Paused by the host");
  switch (verdict) {
    case "valid":
      return standingOfValid(pass, now);
    case "not_yet_valid":
      return wait(`From ${at(pass.startAt)}`);
    case "pending_approval":
      return wait(walkIn ? "The host has not answered yet" : "An admin has yet to decide");
    case "expired":
      return stop(`Ended at ${at(pass.endAt)}`);
    case "rejected":
      return stop(walkIn ? "The host declined this visit" : "An admin turned this visit down");
    case "cancelled":
      return stop("This visit was called off");
  }
}
