import { notAllowed } from "@/domain/api/refusal";
import type { Input } from "@/domain/api/routes";
import { changedFields } from "@/domain/communities/membership";
import type { Community } from "@/domain/communities/types";
import { newCode, newId } from "@/server/src/platform/random";
import type { CallerTransaction, MemberTransaction } from "@/server/src/platform/subject";
import type { Transaction } from "@/server/src/platform/transaction";
import { audit } from "@/server/src/record/audit";
import { rezoneRegulars } from "@/server/src/regulars/rezoning";
import { holdAccount, roleIn, type SealedCommunity } from "./access";
import {
  type CommunityRecord,
  inviteCodeHash,
  lockCommunity,
  openCommunity,
  saveMembership,
} from "./records";
import { countryOf, properZone } from "./zones";

type Settings = Omit<CommunityRecord, "id" | "country" | "createdBy" | "createdAt">;

const settingColumns = ({ vault }: Transaction, settings: Settings) => {
  const { name, address, inviteCode, timeZone } = settings;
  return {
    sealed: vault.seal({ name, address, inviteCode } satisfies SealedCommunity),
    invite_code_hash: inviteCodeHash(vault, inviteCode),
    time_zone: properZone(timeZone),
    country: countryOf(timeZone),
    requires_pass_approval: settings.requiresPassApproval,
    allows_reentry: settings.allowsReentry,
  };
};

async function unusedInviteCode(tx: Transaction): Promise<string> {
  for (;;) {
    const code = newCode();
    const taken = await tx.db
      .selectFrom("communities")
      .select("id")
      .where("invite_code_hash", "=", inviteCodeHash(tx.vault, code))
      .executeTakeFirst();
    if (!taken) return code;
  }
}

async function saveSettings(tx: Transaction, community: CommunityRecord): Promise<Community> {
  const row = await tx.db
    .updateTable("communities")
    .set(settingColumns(tx, community))
    .where("id", "=", community.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return openCommunity(tx.vault, row);
}

/** Locks the caller's community, and refuses if they stopped being its admin while they waited. */
export async function lockAsAdmin(tx: MemberTransaction): Promise<CommunityRecord> {
  const { communityId, userId } = tx.member;
  const community = await lockCommunity(tx, communityId);
  if ((await roleIn(tx, communityId, userId)) !== "admin") throw notAllowed();
  return community;
}

export async function createCommunity(
  tx: CallerTransaction,
  { requiresPassApproval = false, allowsReentry = false, ...given }: Input<"createCommunity">,
): Promise<Community> {
  const { userId } = tx.caller;
  await holdAccount(tx, userId);
  const inviteCode = await unusedInviteCode(tx);
  const settings = { ...given, requiresPassApproval, allowsReentry, inviteCode };
  const row = await tx.db
    .insertInto("communities")
    .values({
      id: newId(),
      ...settingColumns(tx, settings),
      created_by: userId,
      created_at: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const community = openCommunity(tx.vault, row);
  saveMembership(tx, {
    id: newId(),
    userId,
    communityId: community.id,
    role: "admin",
    unitLabel: "",
    status: "approved",
    createdAt: community.createdAt,
  });
  audit(tx, { communityId: community.id, action: "community_created", actorId: userId });
  return community;
}

export async function updateCommunity(
  tx: MemberTransaction,
  { communityId, ...changes }: Input<"updateCommunity">,
): Promise<Community> {
  const before = await lockAsAdmin(tx);
  const fields = changedFields<Settings>(before, changes);
  if (fields.length === 0) return before;
  const after = await saveSettings(tx, { ...before, ...changes });
  if (after.timeZone !== before.timeZone) await rezoneRegulars(tx, communityId, tx.caller.userId);
  const { requiresPassApproval, allowsReentry } = after;
  audit(tx, {
    communityId,
    action: "settings_changed",
    actorId: tx.caller.userId,
    detail: { fields, requiresPassApproval, allowsReentry },
  });
  return after;
}

export async function rotateInviteCode(tx: MemberTransaction): Promise<Community> {
  const community = await lockAsAdmin(tx);
  audit(tx, {
    communityId: community.id,
    action: "invite_code_rotated",
    actorId: tx.caller.userId,
  });
  return saveSettings(tx, { ...community, inviteCode: await unusedInviteCode(tx) });
}
