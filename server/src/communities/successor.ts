import { Refusal } from "@/domain/api/refusal";
import { isId } from "@/domain/common/fields";
import { toE164 } from "@/domain/common/phone";
import { toInstant } from "@/domain/common/time";
import type { Membership } from "@/domain/communities/types";
import { findUserId } from "@/server/src/accounts/contacts";
import { newId } from "@/server/src/platform/random";
import { StartupError } from "@/server/src/platform/startup-error";
import type { OperatorCommand } from "@/server/src/platform/subject";
import { transact } from "@/server/src/platform/transaction";
import { holdAccount } from "./access";
import { announceMembership } from "./changes";
import { findMembership, lockCommunity, openCommunity } from "./records";

export const listAdminless: OperatorCommand = {
  name: "list-adminless",
  usage: "",
  summary: "List the communities that have members but no admin",
  async run({ db, vault }, _words, print) {
    const members = db
      .selectFrom("memberships")
      .select("community_id")
      .where("status", "=", "approved");
    const rows = await db
      .selectFrom("communities")
      .selectAll()
      .where("id", "in", members.except(members.where("role", "=", "admin")))
      .orderBy("id")
      .execute();
    for (const row of rows) print(`${row.id}  ${openCommunity(vault, row).name}`);
    if (rows.length === 0) print("Every community with members has an admin.");
  },
};

export const appointAdmin: OperatorCommand = {
  name: "appoint-admin",
  usage: "<community id> <e-mail or phone>",
  summary: "Make the account that signs in with this address an admin of a community",
  async run(ctx, [communityId = "", ...words], print) {
    const communities = ctx.db.selectFrom("communities").select("id");
    if (
      !isId(communityId) ||
      !(await communities.where("id", "=", communityId).executeTakeFirst())
    ) {
      throw new StartupError(
        `No community has that id. ${listAdminless.name} shows those that need an admin.`,
      );
    }
    const typed = words.join(" ");
    const userId = await findUserId(ctx, toE164(typed) ?? typed.trim().toLowerCase());
    if (!userId) throw new StartupError("Nobody signs in with that e-mail address or phone.");

    const name = await transact(ctx, async (tx) => {
      await holdAccount(tx, userId).catch((error: unknown) => {
        throw error instanceof Refusal ? new StartupError("That account is being deleted.") : error;
      });
      const community = await lockCommunity(tx, communityId);
      const earlier = await findMembership(tx, communityId, userId);
      const wasMember = earlier?.status === "approved";
      if (wasMember && earlier.role === "admin") return community.name;
      const membership: Membership = {
        ...(earlier ?? {
          id: newId(),
          userId,
          communityId,
          unitLabel: "",
          createdAt: toInstant(tx.now),
        }),
        role: "admin",
        status: "approved",
      };
      announceMembership(tx, membership, community.name, {
        action: wasMember ? "membership_changed" : "membership_approved",
        actorId: null,
        detail: { fields: ["role"], by: "operator" },
      });
      return community.name;
    });
    print(`That account is an admin of ${name}.`);
  },
};
