import { deletionRequested } from "@/domain/accounts/deletion";
import { notAllowed, notSignedIn } from "@/domain/api/refusal";
import type { Access } from "@/domain/api/route";
import { hasAccess } from "@/domain/communities/roles";
import type { Role } from "@/domain/communities/types";
import type { Context } from "@/server/src/platform/context";
import { sharedLookUp } from "@/server/src/platform/look-up";
import type { Caller, Member } from "@/server/src/platform/subject";
import type { Vault } from "@/server/src/platform/vault";

interface CallerRow {
  user_id: string;
  sign_in_id: string;
  sealed_name: Buffer | null;
  leaving: boolean;
  role: Role | null;
}

const findCaller = sharedLookUp<CallerRow>(
  "find-caller",
  { token_hash: "bytea", now: "timestamptz", community_id: "uuid" },
  `select t.user_id, t.sign_in_id, u.sealed_name, m.role,
     u.deletion_requested_at is not null as leaving
   from access_tokens t
   join users u on u.id = t.user_id
   left join memberships m
     on m.user_id = t.user_id and m.community_id = asked.community_id and m.status = 'approved'
   where t.token_hash = asked.token_hash and t.expires_at > asked.now`,
);

export function tokenHash(vault: Vault, token: string): Buffer {
  return vault.hash("token", token);
}

/** Finds who holds the token, and refuses unless they have the access that the route asks for. */
export async function admitCaller(
  ctx: Context,
  accessToken: string | undefined,
  access: Exclude<Access, "anyone">,
  communityId?: string,
): Promise<{ caller: Caller; member?: Member }> {
  if (!accessToken) throw notSignedIn();
  const row = await findCaller(ctx, [tokenHash(ctx.vault, accessToken), ctx.now, communityId]);
  if (!row) throw notSignedIn();
  const caller = { userId: row.user_id, signInId: row.sign_in_id, sealedName: row.sealed_name };
  if (access === "account") return { caller };
  if (row.leaving) throw deletionRequested();
  if (access === "user") return { caller };
  if (!communityId || !row.role || !hasAccess(row.role, access)) throw notAllowed();
  return { caller, member: { userId: row.user_id, communityId, role: row.role } };
}
