import type { passRoutes } from "@/domain/passes/routes";
import { showPass } from "@/domain/passes/view";
import { requireHost } from "@/server/src/communities/access";
import type { Subject } from "@/server/src/platform/subject";
import { issuePass } from "./create";
import { readPassAsCaller } from "./records";

export const passSubject: Subject<typeof passRoutes> = {
  handlers: {
    async createPass(tx, draft) {
      const host = await requireHost(tx, draft.communityId, tx.caller.userId);
      return showPass(await issuePass(tx, host, draft), host, tx.now);
    },
    async getPass(ctx, { passId }) {
      const { pass, viewer } = await readPassAsCaller(ctx, passId);
      return showPass(pass, viewer, ctx.now);
    },
  },
};
