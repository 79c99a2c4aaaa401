import { sql } from "kysely";
import { notFound } from "@/domain/api/refusal";
import type { Done, Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import {
  checkCanResend,
  checkUnused,
  NO_INVITATIONS,
  ROSTER_LIMITS,
  showInvitation,
} from "@/domain/roster/invitations";
import type { Invitation, InvitationState, RosterProgress } from "@/domain/roster/types";
import { matchingPeople } from "@/server/src/communities/matching";
import { lockAsAdmin } from "@/server/src/communities/settings";
import { spend } from "@/server/src/platform/limits";
import { pageOf, rowsAfter } from "@/server/src/platform/paging";
import type { MemberContext, MemberTransaction } from "@/server/src/platform/subject";
import { audit } from "@/server/src/record/audit";
import { type InvitationRecord, issued, OPENED_COLUMNS, openInvitation } from "./records";
import { queueInvitations } from "./sending";

const invitationsOf = ({ db, member }: MemberContext) =>
  db.selectFrom("invitations").where("community_id", "=", member.communityId);

export async function getRosterProgress(ctx: MemberContext): Promise<RosterProgress> {
  const groups = await invitationsOf(ctx)
    .select([
      sql<InvitationState>`case when status <> 'open' then status
        when expires_at <= ${ctx.now} then 'expired' else delivery end`.as("state"),
      sql<number>`count(*)::integer`.as("count"),
    ])
    .groupBy("state")
    .execute();
  return {
    ...NO_INVITATIONS,
    ...Object.fromEntries(groups.map(({ state, count }) => [state, count])),
  };
}

export function listInvitations(
  ctx: MemberContext,
  { status = "open", ...search }: Input<"listInvitations">,
): Promise<Page<Invitation>> {
  return matchingPeople(ctx.vault, search, async (tokens, cursor) => {
    let found = invitationsOf(ctx)
      .select([...OPENED_COLUMNS, "created_at"])
      .where("status", "=", status);
    if (tokens.length > 0) found = found.where(sql<boolean>`search_tokens @> ${tokens}::integer[]`);
    return pageOf(
      await rowsAfter(cursor, found, ["created_at", "id"], "asc"),
      (row) => ({ at: row.created_at, id: row.id }),
      (row) => {
        const { secret, ...stored } = openInvitation(ctx.vault, row);
        return showInvitation(stored, ctx.now);
      },
    );
  });
}

async function lockInvitation(tx: MemberTransaction, id: string): Promise<InvitationRecord> {
  await lockAsAdmin(tx);
  const row = await invitationsOf(tx)
    .select(OPENED_COLUMNS)
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw notFound("invitation");
  return openInvitation(tx.vault, row);
}

export async function resendInvitation(
  tx: MemberTransaction,
  { communityId, invitationId }: Input<"resendInvitation">,
): Promise<Done> {
  const invitation = await lockInvitation(tx, invitationId);
  checkCanResend(invitation, tx.now);
  await spend(tx, ROSTER_LIMITS.resends, invitationId);
  await queueInvitations(tx, [issued(invitation, tx.now)]);
  audit(tx, {
    communityId,
    action: "invitation_resent",
    actorId: tx.caller.userId,
    subjectId: invitationId,
  });
  return {};
}

export async function withdrawInvitation(
  tx: MemberTransaction,
  { communityId, invitationId }: Input<"withdrawInvitation">,
): Promise<Done> {
  const invitation = await lockInvitation(tx, invitationId);
  checkUnused(invitation);
  if (invitation.status === "withdrawn") return {};
  await tx.db
    .updateTable("invitations")
    .set({ status: "withdrawn" })
    .where("id", "=", invitationId)
    .execute();
  audit(tx, {
    communityId,
    action: "invitation_withdrawn",
    actorId: tx.caller.userId,
    subjectId: invitationId,
  });
  return {};
}
