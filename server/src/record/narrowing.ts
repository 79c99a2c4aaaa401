import { type RawBuilder, sql, type SqlBool } from "kysely";
import type { RecordFilter } from "@/domain/record/filter";
import type { Context } from "@/server/src/platform/context";
import { PEOPLE, queryTokens } from "@/server/src/platform/search-tokens";
import { passUnitToken } from "./unit-token";

/**
 * What search tokens say of a filter's unit and query: everything that matches, and a little more.
 * A rare name is quickest found from its passes, and a common one by walking back through time.
 */
export interface Narrowing {
  /** Null when there are too many to list. */
  passIds: string[] | null;
  /** Whether the pass `p` may match. */
  passFits: RawBuilder<SqlBool>;
  /** The memberships, invitations, regulars and bans that may match. */
  subjectIds: string[];
}

export const MOST_LISTED_PASSES = 1500;

interface Sought {
  communityId: string;
  unit: string;
  query: string;
}

function membersFitting(ctx: Context, { communityId, unit, query }: Sought) {
  const unitTokens = queryTokens(ctx.vault, PEOPLE, unit);
  const wordTokens = queryTokens(ctx.vault, PEOPLE, query);
  return ctx.db
    .selectFrom("memberships as m")
    .innerJoin("users as u", "u.id", "m.user_id")
    .select(["m.id", "m.user_id"])
    .where("m.community_id", "=", communityId)
    .where(sql<SqlBool>`m.search_tokens @> ${unitTokens}::integer[]`)
    .where(sql<SqlBool>`(u.search_tokens || m.search_tokens) @> ${wordTokens}::integer[]`)
    .execute();
}

/** Bans are few, so all are candidates. */
function otherSubjects(ctx: Context, sought: Sought, hostIds: string[]): RawBuilder<unknown> {
  const { communityId, unit, query } = sought;
  const visitor = queryTokens(ctx.vault, communityId, query);
  return sql`
    select subject_id from audit_events where community_id = ${communityId} and action = 'ban_added'
    union all
    select id from invitations where community_id = ${communityId}
      and search_tokens @> ${queryTokens(ctx.vault, PEOPLE, `${unit} ${query}`)}::integer[]
    union all
    select id from regulars where host_user_id = any(${hostIds}::uuid[])
      or search_tokens @> ${visitor.length > 0 ? visitor : null}::integer[]`;
}

/** Null for a filter with neither a unit nor a query. */
export async function narrow(
  ctx: Context,
  communityId: string,
  filter: RecordFilter,
): Promise<Narrowing | null> {
  const unit = filter.unit ?? "";
  const query = filter.query ?? "";
  if (!unit && !query) return null;
  const unitTokens = unit ? [passUnitToken(ctx.vault, communityId, unit)] : [];
  const tokens = [...unitTokens, ...queryTokens(ctx.vault, communityId, query)];
  if (tokens.length === 0) return { passIds: [], passFits: sql`false`, subjectIds: [] };

  const sought = { communityId, unit, query };
  const members = await membersFitting(ctx, sought);
  const hostIds = members.map((member) => member.user_id);
  // As a sub-select the tokens are hidden from the planner, which would scan for a common one.
  const byTokens = sql`p.search_tokens @> (select ${tokens}::integer[])`;
  const byHost = sql`p.host_user_id = any(${hostIds}::uuid[])
    ${unit ? sql`and ${unitTokens[0]} = any(p.search_tokens)` : sql``}`;
  const { rows } = await sql<{ passes: string[]; others: string[] }>`
    with fitting as materialized (
      select id from passes p where ${byTokens} union all select id from passes p where ${byHost})
    select
      to_json(array(select id from fitting limit ${MOST_LISTED_PASSES + 1})) as passes,
      to_json(array(${otherSubjects(ctx, sought, hostIds)})) as others`.execute(ctx.db);
  const { passes = [], others = [] } = rows[0] ?? {};
  return {
    passIds: passes.length > MOST_LISTED_PASSES ? null : passes,
    passFits: sql`(${byTokens} or ${byHost})`,
    subjectIds: [...members.map((member) => member.id), ...others],
  };
}
