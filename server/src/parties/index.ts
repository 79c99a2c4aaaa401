import { splitGuests } from "@/domain/parties/party";
import type { partyRoutes } from "@/domain/parties/routes";
import { draftedPass } from "@/domain/passes/create";
import { showPass } from "@/domain/passes/view";
import { requireHost } from "@/server/src/communities/access";
import { askForApproval, issuePasses } from "@/server/src/passes/create";
import { readPass } from "@/server/src/passes/records";
import { newId } from "@/server/src/platform/random";
import type { Subject } from "@/server/src/platform/subject";
import { rememberingHashes } from "@/server/src/platform/vault";

export const partySubject: Subject<typeof partyRoutes> = {
  handlers: {
    async createParty(tx, party) {
      const host = await requireHost(tx, party.communityId, tx.caller.userId);
      // Read before the split, so that a bad phone is named by its place in the whole list.
      const whole = draftedPass(host, party, newId);
      const parts = splitGuests(whole.guests).map((guests) => ({ ...whole, id: newId(), guests }));
      await issuePasses({ ...tx, vault: rememberingHashes(tx.vault) }, parts);
      const passes = await Promise.all(parts.map(({ id }) => readPass(tx, id)));
      await askForApproval(tx, passes);
      return { items: passes.map((pass) => showPass(pass, host, tx.now)), nextCursor: null };
    },
  },
};
