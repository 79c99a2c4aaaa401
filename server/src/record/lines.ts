import { sql } from "kysely";
import { DELETED_USER } from "@/domain/accounts/types";
import type { BanTerms } from "@/domain/gate/bans";
import type { EventDetail } from "@/domain/record/actions";
import { concernedOnPass, NOBODY, type RecordedPass } from "@/domain/record/concerned";
import type { Concerned, RecordEvent, RecordStay } from "@/domain/record/types";
import { nameReader, openName } from "@/server/src/accounts/names";
import type { SealedPass } from "@/server/src/passes/records";
import type { Context } from "@/server/src/platform/context";
import type { StaysTable } from "@/server/src/platform/tables";
import type { EventRow } from "./event-queries";

/* The record holds ids only. This file puts names to them, a page at a time. */

type Ids = (string | null)[];
type ById<Value> = Map<string | null, Value>;

const anyOf = (ids: Ids) => sql<string>`any(${[...new Set(ids)]}::uuid[])`;

async function readNames(ctx: Context, ids: Ids): Promise<ById<string>> {
  const users = await ctx.db
    .selectFrom("users")
    .select(["id", "sealed_name"])
    .where("id", "=", anyOf(ids))
    .execute();
  return new Map(users.map((user) => [user.id, openName(ctx.vault, user.sealed_name)]));
}

async function readPasses(ctx: Context, ids: Ids): Promise<ById<RecordedPass>> {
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

/** Whom each event that has no pass is about, by its subject's id. */
async function readSubjects({ db, vault }: Context, ids: Ids): Promise<ById<Concerned>> {
  const subjects: ById<Concerned> = new Map();
  if (ids.length === 0) return subjects;

  const members = await db
    .selectFrom("memberships as m")
    .innerJoin("users as u", "u.id", "m.user_id")
    .select(["m.id", "m.sealed_unit", "u.sealed_name"])
    .where("m.id", "=", anyOf(ids))
    .execute();
  for (const { id, sealed_unit, sealed_name } of members) {
    const people = [{ name: openName(vault, sealed_name), vehiclePlate: null }];
    subjects.set(id, { ...NOBODY, people, unitLabel: vault.open<string>(sealed_unit) });
  }

  const bans = await db
    .selectFrom("bans")
    .select(["id", "sealed"])
    .where("id", "=", anyOf(ids))
    .execute();
  for (const { id, sealed } of bans) {
    const { name, vehiclePlate, reason } = vault.open<BanTerms>(sealed);
    subjects.set(id, { ...NOBODY, people: [{ name, vehiclePlate }], reason });
  }
  return subjects;
}

/** A row that was tampered with must still be listed. Saying so is the job of verification. */
function readDetail(text: string | null): EventDetail {
  try {
    return { ...(JSON.parse(text ?? "{}") as EventDetail) };
  } catch {
    return {};
  }
}

export async function openEvents(ctx: Context, rows: EventRow[]): Promise<RecordEvent[]> {
  const column = (name: "actor_id" | "pass_id"): Ids => rows.map((row) => row[name]);
  const subjectIds = rows.flatMap((row) => (row.pass_id ? [] : (row.subject_id ?? [])));
  const names = await readNames(ctx, column("actor_id"));
  const passes = await readPasses(ctx, column("pass_id"));
  const subjects = await readSubjects(ctx, subjectIds);
  return rows.map((row) => {
    const pass = passes.get(row.pass_id);
    return {
      id: row.id,
      seq: row.seq,
      at: row.at.toISOString(),
      action: row.action,
      actorId: row.actor_id,
      actorName: row.actor_id && (names.get(row.actor_id) ?? DELETED_USER),
      passId: row.pass_id,
      detail: readDetail(row.detail),
      ...(pass
        ? concernedOnPass(pass, row.subject_id, row.action)
        : (subjects.get(row.subject_id) ?? NOBODY)),
    };
  });
}

export async function openStays(ctx: Context, rows: StaysTable[]): Promise<RecordStay[]> {
  const guardIds = rows.flatMap((row) => [row.in_by, row.out_by]);
  const passIds = rows.map((row) => row.pass_id);
  const names = await readNames(ctx, guardIds);
  const passes = await readPasses(ctx, passIds);
  return rows.map((row) => {
    const pass = passes.get(row.pass_id);
    return {
      id: row.id,
      passId: row.pass_id,
      checkedInAt: row.in_at.toISOString(),
      checkedInByName: names.get(row.in_by) ?? DELETED_USER,
      checkedOutAt: row.out_at?.toISOString() ?? null,
      checkedOutByName: names.get(row.out_by) ?? null,
      ...(pass ? concernedOnPass(pass, row.visitor_id) : NOBODY),
    };
  });
}
