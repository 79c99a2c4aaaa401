import { splitGuests } from "@/domain/parties/party";
import type { partyRoutes } from "@/domain/parties/routes";
import { draftedPass } from "@/domain/passes/create";
import type { PassRecord } from "@/domain/passes/types";
import { showPass } from "@/domain/passes/view";
import { requireHost } from "@/server/src/communities/access";
import { askForApproval, issuePass } from "@/server/src/passes/create";
import { newId } from "@/server/src/platform/random";
import type { Subject } from "@/server/src/platform/subject";

export const partySubject: Subject<typeof partyRoutes> = {
  handlers: {
    async createParty(tx, party) {
      const host = await requireHost(tx, party.communityId, tx.caller.userId);
      // Read before the split, so that a bad phone is named by its place in the whole list.
      const whole = draftedPass(host, party, newId);
      const passes: PassRecord[] = [];
      for (const guests of splitGuests(whole.guests)) {
        passes.push(await issuePass(tx, { ...whole, guests }));
      }
      await askForApproval(tx, passes);
      return { items: passes.map((pass) => showPass(pass, host, tx.now)), nextCursor: null };
    },
  },
};
