import { type RawBuilder, sql, type SqlBool } from "kysely";
import type { Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import type { DirectoryEntry, MemberCounts, MemberDetails } from "@/domain/communities/types";
import { directoryMatches } from "@/domain/communities/view";
import { openContactDetails } from "@/server/src/accounts/contacts";
import { openName } from "@/server/src/accounts/names";
import { pageOf, rowsAfter } from "@/server/src/platform/paging";
import { PEOPLE, queryTokens } from "@/server/src/platform/search-tokens";
import type { MemberContext } from "@/server/src/platform/subject";
import { rosterNames } from "@/server/src/roster/members";
import { matchingPeople } from "./matching";
import { openPerson, PERSON_COLUMNS, selectPeople } from "./person";
import { openMembership, wholeUnitToken } from "./records";

/** Enough rows that the few which tokens let through in error never crowd out a match. */
const DIRECTORY_CANDIDATES = 200;

function holdsTokens(tokens: number[]): RawBuilder<SqlBool> {
  return sql`(u.search_tokens || m.search_tokens) @> ${tokens}::integer[]`;
}

export function listMembers(
  ctx: MemberContext,
  { status = "approved", role, ...search }: Input<"listMembers">,
): Promise<Page<MemberDetails>> {
  const { vault } = ctx;
  const order = status === "pending" ? "asc" : "desc";
  return matchingPeople(vault, search, async (tokens, cursor) => {
    let found = selectPeople(ctx, status).selectAll("m").select(["u.sealed_name", "u.sealed"]);
    if (role) found = found.where("m.role", "=", role);
    if (tokens.length > 0) found = found.where(holdsTokens(tokens));
    const rows = await rowsAfter(cursor, found, ["m.created_at", "m.id"], order);
    const invited = await rosterNames(ctx, status === "pending" ? rows.map(({ id }) => id) : []);
    return pageOf(
      rows,
      (row) => ({ at: row.created_at, id: row.id }),
      (row): MemberDetails => ({
        ...openMembership(vault, row),
        fullName: openName(vault, row.sealed_name),
        ...openContactDetails(vault, row.sealed),
        invitedAs: invited.get(row.id) ?? null,
      }),
    );
  });
}

export async function countMembers(ctx: MemberContext): Promise<MemberCounts> {
  const groups = await ctx.db
    .selectFrom("memberships")
    .select(["status", "role", sql<number>`count(*)::integer`.as("count")])
    .where("community_id", "=", ctx.member.communityId)
    .where("status", "in", ["approved", "pending"])
    .groupBy(["status", "role"])
    .execute();
  const counts: MemberCounts = { resident: 0, guard: 0, admin: 0, pending: 0 };
  for (const { status, role, count } of groups)
    counts[status === "pending" ? status : role] += count;
  return counts;
}

export async function searchDirectory(
  ctx: MemberContext,
  { query = "" }: Input<"searchDirectory">,
): Promise<Page<DirectoryEntry>> {
  const { vault } = ctx;
  const tokens = queryTokens(vault, PEOPLE, query);
  if (tokens.length === 0) return { items: [], nextCursor: null };
  const rows = await selectPeople(ctx, "approved")
    .select(PERSON_COLUMNS)
    .where(holdsTokens(tokens))
    .orderBy(sql`${wholeUnitToken(vault, query)} = any(m.search_tokens)`, "desc")
    .orderBy("m.id")
    .limit(DIRECTORY_CANDIDATES)
    .execute();
  const candidates = rows.map((row) => openPerson(vault, row));
  return { items: directoryMatches(candidates, query), nextCursor: null };
}
