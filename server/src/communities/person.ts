import type { DirectoryEntry, MembershipStatus } from "@/domain/communities/types";
import { openName } from "@/server/src/accounts/names";
import type { MemberContext } from "@/server/src/platform/subject";
import type { Vault } from "@/server/src/platform/vault";

/** The memberships `m` of the caller's community that have one of these states, with their users `u`. */
export const selectPeople = (ctx: MemberContext, ...statuses: MembershipStatus[]) =>
  ctx.db
    .selectFrom("memberships as m")
    .innerJoin("users as u", "u.id", "m.user_id")
    .where("m.community_id", "=", ctx.member.communityId)
    .where("m.status", "in", statuses);

export const PERSON_COLUMNS = ["m.user_id", "m.sealed_unit", "u.sealed_name"] as const;

export function openPerson(
  vault: Vault,
  row: { user_id: string; sealed_unit: Buffer; sealed_name: Buffer | null },
): DirectoryEntry {
  return {
    userId: row.user_id,
    fullName: openName(vault, row.sealed_name),
    unitLabel: vault.open<string>(row.sealed_unit),
  };
}
