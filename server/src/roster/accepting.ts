import type { Input } from "@/domain/api/routes";
import { toInstant } from "@/domain/common/time";
import { checkCanJoin } from "@/domain/communities/membership";
import type { Membership, MyMembership } from "@/domain/communities/types";
import { asOwnMembership } from "@/domain/communities/view";
import {
  checkAcceptable,
  needsApproval,
  TURNING_AWAY,
  unknownInvitation,
} from "@/domain/roster/invitations";
import type { InvitationOffer } from "@/domain/roster/types";
import { openName } from "@/server/src/accounts/names";
import { holdAccount } from "@/server/src/communities/access";
import { announceMembership } from "@/server/src/communities/changes";
import { requestMembership } from "@/server/src/communities/joining";
import { findMembership, lockCommunity, readCommunity } from "@/server/src/communities/records";
import { newId } from "@/server/src/platform/random";
import type { CallerContext, CallerTransaction } from "@/server/src/platform/subject";
import { audit } from "@/server/src/record/audit";
import {
  type InvitationRecord,
  markAccepted,
  OPENED_COLUMNS,
  openInvitation,
  secretHash,
} from "./records";

interface Prospect {
  invitation: InvitationRecord;
  /** The caller's earlier membership of that community. */
  earlier: Membership | undefined;
  waits: boolean;
}

async function findInvitation(ctx: CallerContext, secret: string): Promise<InvitationRecord> {
  const row = await ctx.db
    .selectFrom("invitations")
    .select(OPENED_COLUMNS)
    .where("secret_hash", "=", secretHash(ctx.vault, secret))
    .executeTakeFirst();
  if (!row) throw unknownInvitation();
  return openInvitation(ctx.vault, row);
}

/** Read from the record, since a new request by invite code wipes the membership's old status. */
async function wasTurnedAway(
  ctx: CallerContext,
  { id, communityId }: Membership,
): Promise<boolean> {
  const event = await ctx.db
    .selectFrom("audit_events")
    .select("seq")
    .where("community_id", "=", communityId)
    .where("action", "in", TURNING_AWAY)
    .where("subject_id", "=", id)
    .executeTakeFirst();
  return event !== undefined;
}

/** What accepting would do for the caller, or why they can't. */
async function weigh(ctx: CallerContext, secret: string): Promise<Prospect> {
  const { userId, sealedName } = ctx.caller;
  const invitation = await findInvitation(ctx, secret);
  const earlier = await findMembership(ctx, invitation.communityId, userId);
  // A member who opens a housemate's link must not use it up. A mere request gives way to it.
  if (earlier?.status !== "pending") checkCanJoin(earlier?.status);
  checkAcceptable(invitation, ctx.now);
  const turnedAway = earlier !== undefined && (await wasTurnedAway(ctx, earlier));
  const waits = needsApproval(invitation, openName(ctx.vault, sealedName), turnedAway);
  return { invitation, earlier, waits };
}

export async function readInvitation(
  ctx: CallerContext,
  { secret }: Input<"readInvitation">,
): Promise<InvitationOffer> {
  const { invitation } = await weigh(ctx, secret);
  const { name, address } = await readCommunity(ctx, invitation.communityId);
  const { unitLabel, role, expiresAt } = invitation;
  return { communityName: name, address, unitLabel, role, expiresAt };
}

export async function acceptInvitation(
  tx: CallerTransaction,
  { secret }: Input<"acceptInvitation">,
): Promise<MyMembership> {
  const { userId } = tx.caller;
  await holdAccount(tx, userId);
  const { communityId } = await findInvitation(tx, secret);
  const community = await lockCommunity(tx, communityId);
  const { invitation, earlier, waits } = await weigh(tx, secret);
  const membership: Membership = {
    id: earlier?.id ?? newId(),
    userId,
    communityId,
    role: invitation.role,
    unitLabel: invitation.unitLabel,
    status: waits ? "pending" : "approved",
    createdAt: toInstant(tx.now),
  };
  audit(tx, {
    communityId,
    action: "invitation_accepted",
    actorId: userId,
    subjectId: invitation.id,
  });
  if (waits) await requestMembership(tx, membership, community.name);
  else
    announceMembership(tx, membership, community.name, {
      action: "membership_approved",
      actorId: null,
    });
  const use = { hash: secretHash(tx.vault, secret), membershipId: membership.id };
  await markAccepted(tx, "secret_hash", [use]);
  return asOwnMembership(membership, community);
}
