import { sql } from "kysely";
import type { BanTerms } from "@/domain/gate/bans";
import { concernedMember, NOBODY, type RecordedPass } from "@/domain/record/concerned";
import type { Concerned } from "@/domain/record/types";
import type { Invitee } from "@/domain/roster/types";
import { nameReader, openName } from "@/server/src/accounts/names";
import type { SealedPass } from "@/server/src/passes/records";
import type { Context } from "@/server/src/platform/context";
import { openRegular, selectRegulars } from "@/server/src/regulars/records";

/* The record holds ids only. These read what the ids of one page stand for. */

export type Ids = (string | null)[];
type ById<Value> = Map<string | null, Value>;

const anyOf = (ids: Ids) => sql<string>`any(${[...new Set(ids)]}::uuid[])`;

export async function readNames(ctx: Context, ids: Ids): Promise<ById<string>> {
  const users = await ctx.db
    .selectFrom("users")
    .select(["id", "sealed_name"])
    .where("id", "=", anyOf(ids))
    .execute();
  return new Map(users.map((user) => [user.id, openName(ctx.vault, user.sealed_name)]));
}

export async function readPasses(ctx: Context, ids: Ids): Promise<ById<RecordedPass>> {
  const nameOf = nameReader(ctx.vault);
  const passes = await ctx.db
    .selectFrom("passes")
    .select(["id", "sealed", "host_user_id"])
    .select(sql<Buffer | null>`(select sealed_name from users where id = host_user_id)`.as("host"))
    .where("id", "=", anyOf(ids))
    .execute();
  return new Map(
    passes.map(({ id, sealed, host_user_id, host }) => [
      id,
      { ...ctx.vault.open<SealedPass>(sealed), hostName: nameOf(host_user_id, host) },
    ]),
  );
}

export async function readRegulars(ctx: Context, ids: Ids): Promise<ById<RecordedPass>> {
  if (ids.length === 0) return new Map();
  const rows = await selectRegulars(ctx).where("r.id", "=", anyOf(ids)).execute();
  const regulars = rows.map((row) => openRegular(ctx, row));
  return new Map(
    regulars.map((regular) => [regular.id, { ...regular, guests: [regular.visitor] }]),
  );
}

/** Memberships, bans and invitations. An invitation that has been cleared away names nobody. */
export async function readOtherSubjects(
  { db, vault }: Context,
  ids: Ids,
): Promise<ById<Concerned>> {
  const subjects: ById<Concerned> = new Map();
  if (ids.length === 0) return subjects;
  const sealedRows = (table: "bans" | "invitations") =>
    db.selectFrom(table).select(["id", "sealed"]).where("id", "=", anyOf(ids)).execute();

  const members = await db
    .selectFrom("memberships as m")
    .innerJoin("users as u", "u.id", "m.user_id")
    .select(["m.id", "m.sealed_unit", "u.sealed_name"])
    .where("m.id", "=", anyOf(ids))
    .execute();
  for (const { id, sealed_unit, sealed_name } of members) {
    const unitLabel = vault.open<string>(sealed_unit);
    subjects.set(id, concernedMember({ fullName: openName(vault, sealed_name), unitLabel }));
  }
  for (const { id, sealed } of await sealedRows("invitations")) {
    subjects.set(id, concernedMember(vault.open<Invitee>(sealed)));
  }
  for (const { id, sealed } of await sealedRows("bans")) {
    const { name, vehiclePlate, reason } = vault.open<BanTerms>(sealed);
    subjects.set(id, { ...NOBODY, people: [{ name, vehiclePlate }], reason });
  }
  return subjects;
}
