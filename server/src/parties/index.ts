import { splitGuests } from "@/domain/parties/party";
import type { partyRoutes } from "@/domain/parties/routes";
import { guestsOf } from "@/domain/passes/create";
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
      const guests = guestsOf(party.visitors, host.country, () => newId());
      const items: Pass[] = [];
      for (const visitors of splitGuests(guests)) {
        items.push(showPass(await issuePass(tx, host, { ...party, visitors }), host, tx.now));
      }
      return { items, nextCursor: null };
    },
  },
};
