import { notFound } from "@/domain/api/refusal";
import { toInstant } from "@/domain/common/time";
import type { Role } from "@/domain/communities/types";
import { type BanTerms, matchBans } from "@/domain/gate/bans";
import type { Guest, PassOrigin, PassRecord, PassStatus, VisitType } from "@/domain/passes/types";
import { maySeePass, type Viewer } from "@/domain/passes/view";
import { nameReader } from "@/server/src/accounts/names";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import type { CallerContext, CallerTransaction } from "@/server/src/platform/subject";
import type { Transaction } from "@/server/src/platform/transaction";

/** What `passes.sealed` holds: all of a pass's personal text, so that one opening reads it. */
export interface SealedPass {
  code: string;
  linkSecret: string;
  unitLabel: string;
  purpose: string;
  rejectReason: string | null;
  guests: Guest[];
}

type Millis = number;
type Base64 = string;

export interface PassRow {
  id: string;
  community_id: string;
  host_user_id: string;
  created_by: string;
  regular_id: string | null;
  visit_type: VisitType;
  origin: PassOrigin;
  status: PassStatus;
  version: number;
  start_at: Millis;
  end_at: Millis;
  over_at: Millis;
  created_at: Millis;
  updated_at: Millis;
  decided_by: string | null;
  sealed: Buffer;
  time_zone: string;
  allows_reentry: boolean;
  host_name: Buffer | null;
  stays:
    | [
        id: string,
        visitor: string,
        at: Millis,
        by: string,
        name: Base64 | null,
        out: Millis | null,
      ][]
    | null;
  bans: [id: string, sealed: Base64, cleared: string[]][] | null;
}

/** Numbers cost far less to read than timestamps. */
const millis = (column: string): string => `round(date_part('epoch', ${column}) * 1000)`;

/** Selects a `PassRow` from `PASS_TABLES`. In `order by`, write `p.over_at`, not `over_at`. */
export const PASS_COLUMNS = `
  p.id, p.community_id, p.host_user_id, p.created_by, p.regular_id, p.visit_type, p.origin,
  p.status, p.version, p.decided_by, p.sealed, c.time_zone, c.allows_reentry,
  h.sealed_name as host_name,
  ${["start_at", "end_at", "over_at", "created_at", "updated_at"]
    .map((column) => `${millis(`p.${column}`)} as ${column}`)
    .join(", ")},
  (select json_agg(json_build_array(s.id, s.visitor_id, ${millis("s.in_at")}, s.in_by,
     encode(g.sealed_name, 'base64'), ${millis("s.out_at")}) order by s.out_at nulls last, s.id)
   from stays s join users g on g.id = s.in_by
   where s.pass_id = p.id and s.undone_at is null) as stays,
  (select json_agg(json_build_array(b.id, encode(b.sealed, 'base64'), b.cleared_visitor_ids))
   from bans b
   where p.status in ('pending', 'approved') and b.community_id = p.community_id
     and b.lifted_at is null
     and (p.search_tokens @> b.name_tokens or p.search_tokens @> b.plate_tokens)) as bans`;

/** The pass `p`, its community `c` and its host `h`. */
export const PASS_TABLES = `
  passes p join communities c on c.id = p.community_id join users h on h.id = p.host_user_id`;

const FIND = statement<PassRow & { role: Role | null }>(
  "find-pass",
  `select ${PASS_COLUMNS}, m.role from ${PASS_TABLES}
   left join memberships m
     on m.community_id = p.community_id and m.user_id = $2 and m.status = 'approved'
   where p.id = $1`,
);
// A statement of its own: the read that follows then sees what the lock's last holder wrote.
const LOCK = statement("lock-pass", "select from passes where id = $1 for no key update");

/** The visitor's page of a pass. */
function passLink(ctx: Context, linkSecret: string): string {
  return `${ctx.settings.publicUrl}/v/${linkSecret}`;
}

/** Makes a function that opens rows. Use one for a whole list, as it remembers names. */
export function passReader(ctx: Context): (row: PassRow) => PassRecord {
  const nameOf = nameReader(ctx.vault);
  return (row) => {
    const sealed = ctx.vault.open<SealedPass>(row.sealed);
    const bans = row.bans?.map(([id, terms, clearedVisitorIds]) => ({
      ...ctx.vault.open<BanTerms>(Buffer.from(terms, "base64")),
      id,
      clearedVisitorIds,
    }));
    return {
      id: row.id,
      code: sealed.code,
      link: passLink(ctx, sealed.linkSecret),
      communityId: row.community_id,
      timeZone: row.time_zone,
      allowsReentry: row.allows_reentry,
      hostUserId: row.host_user_id,
      hostName: nameOf(row.host_user_id, row.host_name),
      unitLabel: sealed.unitLabel,
      visitType: row.visit_type,
      purpose: sealed.purpose,
      startAt: toInstant(row.start_at),
      endAt: toInstant(row.end_at),
      status: row.status,
      origin: row.origin,
      version: row.version,
      rejectReason: sealed.rejectReason,
      decidedBy: row.decided_by,
      createdBy: row.created_by,
      regularId: row.regular_id,
      createdAt: toInstant(row.created_at),
      updatedAt: toInstant(row.updated_at),
      guests: sealed.guests,
      stays: (row.stays ?? []).map(([id, visitorId, at, by, name, out]) => ({
        id,
        visitorId,
        checkedInAt: toInstant(at),
        checkedInBy: by,
        checkedInByName: nameOf(by, name === null ? null : Buffer.from(name, "base64")),
        checkedOutAt: out === null ? null : toInstant(out),
      })),
      bans: bans ? matchBans(sealed.guests, bans) : [],
    };
  };
}

export interface SeenPass {
  pass: PassRecord;
  viewer: Viewer;
}

/** The pass and the caller's standing towards it, or 404 unless they may see it. */
export async function readPassAsCaller(ctx: CallerContext, passId: string): Promise<SeenPass> {
  const { userId } = ctx.caller;
  const [row] = await ctx.run(FIND, [passId, userId]);
  const viewer = { userId, role: row?.role ?? null };
  if (!row || !maySeePass({ hostUserId: row.host_user_id }, viewer)) throw notFound("pass");
  return { pass: passReader(ctx)(row), viewer };
}

/** Every change to a pass or its stays starts here or at `lockPass`, so that they take turns. */
export function lockPassAsCaller(tx: CallerTransaction, passId: string): Promise<SeenPass> {
  tx.send(LOCK, [passId]);
  return readPassAsCaller(tx, passId);
}

/** For the server's own use: it asks nothing about who is calling. */
export async function readPass(ctx: Context, passId: string): Promise<PassRecord> {
  const [row] = await ctx.run(FIND, [passId, null]);
  if (!row) throw notFound("pass");
  return passReader(ctx)(row);
}

export function lockPass(tx: Transaction, passId: string): Promise<PassRecord> {
  tx.send(LOCK, [passId]);
  return readPass(tx, passId);
}
