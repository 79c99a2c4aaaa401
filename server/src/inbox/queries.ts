import { withName } from "@/domain/inbox/notice";
import { MAX_UNREAD_COUNT, type Notification } from "@/domain/inbox/types";
import { openName } from "@/server/src/accounts/names";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import { PAGE_SIZE, type Position } from "@/server/src/platform/paging";
import type { NotificationsTable } from "@/server/src/platform/tables";

type Row = NotificationsTable & { sealed_name: Buffer | null };
type Wording = Pick<Notification, "title" | "body">;

const SELECT = `
  select n.id, n.user_id, n.community_id, n.type, n.ref_id, n.about_user_id, n.sealed, n.read_at,
    n.created_at, (select sealed_name from users where id = n.about_user_id)
  from notifications n`;

const PAGE = statement<Row>(
  "inbox-page",
  `${SELECT} where n.user_id = $1 and (n.created_at, n.id) < ($2, $3)
   order by n.created_at desc, n.id desc limit ${PAGE_SIZE + 1}`,
);
const BY_IDS = statement<Row>(
  "notifications-by-ids",
  `${SELECT} where n.id = any($1) order by n.id`,
);
const UPDATES = statement<{ id: string; sealed: Buffer }>(
  "update-wordings",
  "select id, sealed from community_updates where id = any($1)",
);
const UNREAD = statement<{ count: number }>(
  "unread-count",
  `select count(*)::integer from
     (select from notifications where user_id = $1 and read_at is null limit ${MAX_UNREAD_COUNT}) n`,
);

/** An update's text is stored once, so it is read and opened once for all of its recipients. */
async function updateWordings(ctx: Context, rows: Row[]): Promise<Map<string, Wording>> {
  const ids = new Set(rows.filter((row) => !row.sealed).map((row) => row.ref_id));
  const updates = ids.size > 0 ? await ctx.run(UPDATES, [[...ids]]) : [];
  return new Map(updates.map(({ id, sealed }) => [id, ctx.vault.open<Wording>(sealed)]));
}

async function showAll(ctx: Context, rows: Row[]): Promise<Notification[]> {
  const updates = await updateWordings(ctx, rows);
  return rows.map((row) => {
    const wording = row.sealed ? ctx.vault.open<Wording>(row.sealed) : updates.get(row.ref_id);
    if (!wording) throw new Error("A notification has no text");
    const name = openName(ctx.vault, row.sealed_name);
    return {
      id: row.id,
      userId: row.user_id,
      communityId: row.community_id,
      type: row.type,
      refId: row.ref_id,
      title: withName(wording.title, name),
      body: withName(wording.body, name),
      readAt: row.read_at?.toISOString() ?? null,
      createdAt: row.created_at.toISOString(),
    };
  });
}

/** One more than a page, newest first. */
export async function readInbox(
  ctx: Context,
  userId: string,
  after: Position | null,
): Promise<Notification[]> {
  // Before infinity the id decides nothing, so any will do.
  return showAll(ctx, await ctx.run(PAGE, [userId, after?.at ?? "infinity", after?.id ?? userId]));
}

export async function readNotifications(ctx: Context, ids: string[]): Promise<Notification[]> {
  return ids.length > 0 ? showAll(ctx, await ctx.run(BY_IDS, [ids])) : [];
}

export async function countUnread(ctx: Context, userId: string): Promise<number> {
  const [row] = await ctx.run(UNREAD, [userId]);
  return row?.count ?? 0;
}

const STANDINGS = statement<{ id: string; staff_of: string[] }>(
  "live-standings",
  `select s.id, array(
     select m.community_id from memberships m
     where m.user_id = s.user_id and m.status = 'approved' and m.role <> 'resident') as staff_of
   from sign_ins s where s.id = any($1) and s.expires_at > $2`,
);

/** For each of these sign-ins that still lasts, the communities where its user is guard or admin. */
export async function readStandings(
  ctx: Context,
  signInIds: string[],
): Promise<Map<string, string[]>> {
  const rows = signInIds.length > 0 ? await ctx.run(STANDINGS, [signInIds, ctx.now]) : [];
  return new Map(rows.map((row) => [row.id, row.staff_of]));
}
