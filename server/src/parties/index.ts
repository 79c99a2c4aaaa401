import { splitGuests } from "@/domain/parties/party";
import type { partyRoutes } from "@/domain/parties/routes";
import { draftedPass } from "@/domain/passes/create";
import type { Pass } from "@/domain/passes/types";
import { showPass } from "@/domain/passes/view";
import { requireHost } from "@/server/src/communities/access";
import { issuePass } from "@/server/src/passes/create";
import { newId } from "@/server/src/platform/random";
import type { Subject } from "@/server/src/platform/subject";

export const partySubject: Subject<typeof partyRoutes> = {
  handlers: {
    async createParty(tx, party) {
      const host = await requireHost(tx, party.communityId, tx.caller.userId);
      // Read before the split, so that a bad phone is named by its place in the whole list.
      const whole = draftedPass(host, party, newId);
      const items: Pass[] = [];
      for (const guests of splitGuests(whole.guests)) {
        items.push(showPass(await issuePass(tx, { ...whole, guests }), host, tx.now));
      }
      return { items, nextCursor: null };
    },
  },
};
