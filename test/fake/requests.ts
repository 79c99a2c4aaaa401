import { tidyMailKinds } from "@/domain/requests/mail";
import type { requestRoutes } from "@/domain/requests/routes";
import { type Handlers, where } from "./context";
import { pendingPasses } from "./passes";
import { accountOf } from "./people";
import { pendingRegulars } from "./regulars";
import { waitingForCaller } from "./walk-ins";

export const requests: Handlers<typeof requestRoutes> = {
  countRequests(ctx) {
    const { memberships } = ctx.state;
    const run = where(memberships, { userId: ctx.userId, role: "admin", status: "approved" });
    return {
      walkIns: waitingForCaller(ctx).length,
      approvals: run.map(({ communityId }) => ({
        communityId,
        passes: pendingPasses(ctx, communityId).length,
        memberships: where(memberships, { communityId, status: "pending" }).length,
        regulars: pendingRegulars(ctx, communityId).length,
      })),
    };
  },
  getMailChoices: (ctx) => ({ kinds: accountOf(ctx, ctx.userId).mailKinds }),
  setMailChoices(ctx, input) {
    const kinds = tidyMailKinds(input.kinds);
    accountOf(ctx, ctx.userId).mailKinds = kinds;
    return { kinds };
  },
};
