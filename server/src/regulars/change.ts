import type { Input } from "@/domain/api/routes";
import {
  draftedRegular,
  RECORDED_AS,
  type RegularAction,
  requireRegularAction,
  requireRoomForRegular,
  whoHearsOf,
} from "@/domain/regulars/changes";
import type { Regular } from "@/domain/regulars/types";
import { regularDecisionNotice, regularRequestNotice } from "@/domain/regulars/wording";
import { requireHost, usersWith } from "@/server/src/communities/access";
import { notify } from "@/server/src/inbox/notify";
import { newId } from "@/server/src/platform/random";
import type { CallerTransaction } from "@/server/src/platform/subject";
import { audit } from "@/server/src/record/audit";
import { makeDuePassesOf, withdrawDayPasses } from "./day-passes";
import { drawCodeAndLink, lockRegular, readRegularAsCaller, saveRegular } from "./records";

/** Records what was done, tells whom it concerns, and makes today's pass if there is one. */
async function followUp(
  tx: CallerTransaction,
  regular: Regular,
  action: keyof typeof RECORDED_AS,
): Promise<Regular> {
  const { id: subjectId, communityId, hostUserId, status, version } = regular;
  audit(tx, {
    communityId,
    action: RECORDED_AS[action],
    actorId: tx.caller.userId,
    subjectId,
    detail: { status, version },
    concerns: hostUserId,
  });
  const hearer = whoHearsOf(action, status);
  if (hearer === "host") {
    notify(tx, [hostUserId], regularDecisionNotice(regular));
  } else if (hearer === "admins") {
    notify(tx, await usersWith(tx, communityId, "admin"), regularRequestNotice(regular));
  }
  await makeDuePassesOf(tx, [regular]);
  return regular;
}

async function requireRoom(tx: CallerTransaction, communityId: string): Promise<void> {
  const running = await tx.db
    .selectFrom("regulars")
    .select("id")
    .where("host_user_id", "=", tx.caller.userId)
    .where("community_id", "=", communityId)
    .where("ends_at", ">", tx.now)
    .execute();
  requireRoomForRegular(running.length);
}

export async function createRegular(
  tx: CallerTransaction,
  draft: Input<"createRegular">,
): Promise<Regular> {
  const host = await requireHost(tx, draft.communityId, tx.caller.userId);
  await requireRoom(tx, host.communityId);
  const regular = await saveRegular(tx, {
    ...draftedRegular(draft, { ...host, now: tx.now, newId }),
    ...(await drawCodeAndLink(tx)),
    id: newId(),
    communityId: host.communityId,
    hostUserId: host.userId,
    timeZone: host.timeZone,
    paused: false,
    rejectReason: null,
  });
  return followUp(tx, regular, "create");
}

/** Every change to a regular: lock it, ask whether the caller may, and store `changesTo` it. */
export async function changeRegular(
  tx: CallerTransaction,
  regularId: string,
  action: RegularAction,
  changesTo: (regular: Regular) => Partial<Regular> | Promise<Partial<Regular>>,
): Promise<Regular> {
  lockRegular(tx, regularId);
  const { regular, viewer } = await readRegularAsCaller(tx, regularId);
  requireRegularAction(action, regular, viewer);
  const changed = await saveRegular(tx, { ...regular, ...(await changesTo(regular)) });
  if (action !== "recode") await withdrawDayPasses(tx, changed, viewer.userId);
  return followUp(tx, changed, action);
}

export function editRegular(tx: CallerTransaction, draft: Input<"editRegular">): Promise<Regular> {
  return changeRegular(tx, draft.regularId, "edit", async (regular) => {
    const host = await requireHost(tx, regular.communityId, regular.hostUserId);
    if (regular.status === "expired") await requireRoom(tx, host.communityId);
    return draftedRegular(draft, { ...host, now: tx.now, newId }, regular);
  });
}
