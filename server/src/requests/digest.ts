import { DAY, later, MINUTE, SECOND } from "@/domain/common/time";
import {
  DEFAULT_MAIL_KINDS,
  MAIL_KINDS,
  MAIL_OPTIONS,
  MINUTES_BETWEEN_MAILS,
} from "@/domain/requests/mail";
import { confirmedContacts } from "@/server/src/accounts/contacts";
import { readCommunity } from "@/server/src/communities/records";
import { readNotifications } from "@/server/src/inbox/queries";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import type { Job } from "@/server/src/platform/jobs";
import { queueMessages } from "@/server/src/platform/outbox";
import type { NotificationsTable } from "@/server/src/platform/tables";
import { transact, type Transaction } from "@/server/src/platform/transaction";
import { type DigestItem, digestLetter } from "./digest-letter";

/* Mail is gathered from the inbox afterwards, so that no event's own transaction pays for it. */

/** A notification is stamped before it commits, so the newest are left for the next run. */
const SETTLING_TIME = 30 * SECOND;
const OLDEST_NEWS = DAY;

const KIND_OF_TYPE = Object.fromEntries(
  MAIL_KINDS.flatMap((kind) => MAIL_OPTIONS[kind].types.map((type) => [type, kind])),
);

const READERS_DUE = statement<{ user_id: string }>(
  "digest-readers",
  `select user_id
   from (select user_id from memberships where role = 'admin'
         union select user_id from mail_choices where kinds <> '{}') reader
   left join mail_choices c using (user_id),
   lateral (
     select from notifications n
     where n.user_id = reader.user_id
       and n.created_at >= greatest(c.gathered_until, $1) and n.created_at < $2
       and $4::jsonb ->> n.type = any(coalesce(c.kinds, $5))
     limit 1) news
   where c.mailed_at is null or c.mailed_at <= $3`,
);
const NEWS = statement<Pick<NotificationsTable, "id" | "type" | "about_user_id">>(
  "digest-news",
  `select id, type, about_user_id from (
     -- A request that was edited and so asked again is still one request.
     select distinct on (case when type like '%_request' then ref_id else id end) *
     from notifications
     where user_id = $1 and created_at >= $2 and created_at < $3 and type = any($4)
     order by case when type like '%_request' then ref_id else id end, id desc) n
   where case type
     when 'pass_request' then
       (select status = 'pending' and end_at > $5 from passes where id = n.ref_id)
     when 'regular_request' then
       (select status = 'pending' and ends_at > $5 from regulars where id = n.ref_id)
     when 'membership_request' then
       (select status = 'pending' from memberships where id = n.ref_id)
     else true end
     and (type <> all($6) or exists (
       select from memberships
       where user_id = $1 and community_id = n.community_id
         and role = 'admin' and status = 'approved'))
     and (select deletion_requested_at is null from users where id = $1)
   order by created_at, id`,
);
const ADMINS_TYPES = Object.values(MAIL_OPTIONS).flatMap(({ forAdmins, types }) =>
  forAdmins ? types : [],
);
const MOST_ITEMS = 20;

async function readItems(ctx: Context, ids: string[]): Promise<DigestItem[]> {
  const names = new Map<string, string>();
  const items: DigestItem[] = [];
  for (const { communityId, type, title, body } of await readNotifications(ctx, ids)) {
    const communityName = names.get(communityId) ?? (await readCommunity(ctx, communityId)).name;
    names.set(communityId, communityName);
    items.push({ type, title, body, communityName });
  }
  return items;
}

async function mailNews(tx: Transaction, userId: string, oldest: Date, until: Date): Promise<void> {
  // The upsert locks the row, so a second run waits and then finds nothing left.
  const { kinds, gathered_until } = await tx.db
    .insertInto("mail_choices")
    .values({ user_id: userId, kinds: DEFAULT_MAIL_KINDS, gathered_until: oldest })
    .onConflict((conflict) => conflict.column("user_id").doUpdateSet({ user_id: userId }))
    .returning(["kinds", "gathered_until"])
    .executeTakeFirstOrThrow();
  if (gathered_until >= until) return;

  const since = gathered_until > oldest ? gathered_until : oldest;
  const wanted = kinds.flatMap((kind) => MAIL_OPTIONS[kind].types);
  const news = await tx.run(NEWS, [userId, since, until, wanted, tx.now, ADMINS_TYPES]);
  const to = news.length > 0 && (await confirmedContacts(tx, [userId])).get(userId)?.email;
  if (to) {
    const shownIds = news.slice(0, MOST_ITEMS).map(({ id }) => id);
    const named = news.slice(0, MOST_ITEMS).flatMap(({ about_user_id }) => about_user_id ?? []);
    const types = news.map(({ type }) => type);
    const letter = digestLetter(await readItems(tx, shownIds), types, tx.settings.publicUrl);
    await queueMessages(tx, [{ mail: { ...letter, to }, userIds: [userId, ...named] }], "bulk");
  }
  await tx.db
    .updateTable("mail_choices")
    .set({ gathered_until: until, mailed_at: to ? tx.now : undefined })
    .where("user_id", "=", userId)
    .execute();
}

export const mailDigests: Job = {
  name: "mail_digests",
  schedule: "* * * * *",
  async run(ctx) {
    const oldest = later(ctx.now, -OLDEST_NEWS);
    const until = later(ctx.now, -SETTLING_TIME);
    const quietSince = later(ctx.now, -MINUTES_BETWEEN_MAILS * MINUTE);
    const due = [oldest, until, quietSince, KIND_OF_TYPE, DEFAULT_MAIL_KINDS];
    for (const { user_id } of await ctx.run(READERS_DUE, due)) {
      await transact(ctx, (tx) => mailNews(tx, user_id, oldest, until));
    }
  },
};
