import type { accountRoutes } from "@/domain/accounts/routes";
import type { Subject } from "@/server/src/platform/subject";
import { signIn, signUp } from "./email-sign-in";
import { queued } from "./passwords";
import { refresh } from "./sign-ins";
import { readUser, updateMe } from "./users";

export const accountSubject: Subject<typeof accountRoutes> = {
  handlers: {
    signUp: queued(signUp),
    signIn: queued(signIn),
    refresh,
    async signOut({ db, caller, platform }) {
      await db.deleteFrom("sign_ins").where("id", "=", caller.signInId).execute();
      platform.bus.publish([{ kind: "access", userId: caller.userId }]);
      return {};
    },
    getMe: (ctx) => readUser(ctx, ctx.caller.userId),
    updateMe,
  },
};
