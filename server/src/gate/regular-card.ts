import { Refusal } from "@/domain/api/refusal";
import type { Input } from "@/domain/api/routes";
import { guestsAtGate, refusedCheckIn, staleCard } from "@/domain/gate/entry";
import type { Pass } from "@/domain/passes/types";
import { maySeePass } from "@/domain/passes/view";
import { standingOf } from "@/domain/regulars/day-pass";
import { roleIn } from "@/server/src/communities/access";
import type { CallerTransaction } from "@/server/src/platform/subject";
import { KeptRefusal } from "@/server/src/platform/transaction";
import { openRegular, selectRegulars } from "@/server/src/regulars/records";
import { recordRefusals } from "./refusals";
import { checkIn } from "./stays";

type CheckIn = Input<"checkInTogether">;

/** Null unless the id is that of a regular whose card the caller may see. */
async function refusalOfRegular(tx: CallerTransaction, input: CheckIn): Promise<Error | null> {
  const row = await selectRegulars(tx).where("r.id", "=", input.passId).executeTakeFirst();
  if (!row) return null;
  const pass = standingOf(openRegular(tx, row), tx.now);
  const { userId } = tx.caller;
  const viewer = { userId, role: await roleIn(tx, pass.communityId, userId) };
  if (!maySeePass(pass, viewer)) return null;

  const refused = refusedCheckIn(pass, guestsAtGate(pass, viewer, input.visitorIds), tx.now);
  if (!refused) return staleCard();
  await recordRefusals(tx, pass.communityId, pass, refused.entries);
  return new KeptRefusal(refused.refusal);
}

/** A regular that isn't running shows as a pass that isn't stored. It is refused like any other. */
export function checkInFromCard(tx: CallerTransaction, input: CheckIn): Promise<Pass> {
  return checkIn(tx, input).catch(async (error: unknown) => {
    if (!(error instanceof Refusal && error.status === 404)) throw error;
    throw (await refusalOfRegular(tx, input)) ?? error;
  });
}
