import { draftedPass } from "@/domain/passes/create";
import type { passRoutes } from "@/domain/passes/routes";
import { showPass } from "@/domain/passes/view";
import { requireHost } from "@/server/src/communities/access";
import { newId } from "@/server/src/platform/random";
import type { Subject } from "@/server/src/platform/subject";
import { approvePass, cancelPass, editPass, rejectPass, revokePass } from "./change";
import { askForApproval, issuePasses } from "./create";
import { expirePasses } from "./expiry";
import { listPasses, listPastVisitors, listPendingPasses, searchPasses } from "./lists";
import { readPass, readPassAsCaller } from "./records";
import { mergeSearchIndexes } from "./search-indexes";
import { getPassTimeline } from "./timeline";
import { mountVisitorPage } from "./visitor-page";

export const passSubject: Subject<typeof passRoutes> = {
  handlers: {
    async createPass(tx, draft) {
      const host = await requireHost(tx, draft.communityId, tx.caller.userId);
      const id = newId();
      await issuePasses(tx, [{ ...draftedPass(host, draft, newId), id }]);
      const pass = await readPass(tx, id);
      await askForApproval(tx, [pass]);
      return showPass(pass, host, tx.now);
    },
    async getPass(ctx, { passId }) {
      const { pass, viewer } = await readPassAsCaller(ctx, passId);
      return showPass(pass, viewer, ctx.now);
    },
    listPasses,
    searchPasses,
    listPendingPasses,
    listPastVisitors,
    getPassTimeline,
    editPass,
    cancelPass,
    approvePass,
    rejectPass,
    revokePass,
  },
  jobs: [expirePasses, mergeSearchIndexes],
  mount: mountVisitorPage,
};
