import type { BanTerms } from "@/domain/gate/bans";
import { concernedMember, NOBODY, type RecordedPass } from "@/domain/record/concerned";
import type { Concerned } from "@/domain/record/types";
import type { Invitee } from "@/domain/roster/types";
import { nameReader } from "@/server/src/accounts/names";
import type { SealedPass } from "@/server/src/passes/records";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import type { SealedRegular } from "@/server/src/regulars/records";

type Ids = (string | null)[];
type ById<Value> = Map<string | null, Value>;

/** What the ids on one page of the record stand for. */
export interface Named {
  names: ById<string>;
  /** Passes and regulars. */
  visits: ById<RecordedPass>;
  /** Memberships, invitations and bans. An invitation that has been cleared away is not here. */
  others: ById<Concerned>;
}

/** Each kind has only the columns that it selects. */
interface NamedRow {
  kind: "user" | "pass" | "regular" | "membership" | "invitation" | "ban";
  id: string;
  sealed: Buffer;
  sealed_unit: Buffer;
  user_id: string;
  sealed_name: Buffer | null;
}

const FIND_NAMED = statement<NamedRow>(
  "find-named-in-record",
  `select named.*, (select sealed_name from users u where u.id = user_id) from (
     select 'user', id, null::bytea, null::bytea, id from unnest($1::uuid[]) as id
     union all
     select 'pass', id, sealed, null, host_user_id from passes where id = any($2)
     union all
     select 'regular', r.id, r.sealed, m.sealed_unit, m.user_id from regulars r
       join memberships m on m.user_id = r.host_user_id and m.community_id = r.community_id
       where r.id = any($3)
     union all
     select 'membership', id, null, sealed_unit, user_id from memberships where id = any($3)
     union all
     select 'invitation', id, sealed, null, null from invitations where id = any($3)
     union all
     select 'ban', id, sealed, null, null from bans where id = any($3)
   ) as named (kind, id, sealed, sealed_unit, user_id)`,
);

const distinct = (ids: Ids = []): Ids => [...new Set(ids)].filter((id) => id !== null);

/** The record holds ids only. This reads all of a page's in one round trip. */
export async function readNamed(
  { run, vault }: Context,
  ids: { users: Ids; passes: Ids; subjects?: Ids },
): Promise<Named> {
  const rows = await run(FIND_NAMED, [ids.users, ids.passes, ids.subjects].map(distinct));
  const nameOf = nameReader(vault);
  const named: Named = { names: new Map(), visits: new Map(), others: new Map() };
  for (const { kind, id, sealed, sealed_unit, user_id, sealed_name } of rows) {
    const fullName = nameOf(user_id, sealed_name);
    const unit = (): string => vault.open<string>(sealed_unit);
    switch (kind) {
      case "user":
        named.names.set(id, fullName);
        break;
      case "pass":
        named.visits.set(id, { ...vault.open<SealedPass>(sealed), hostName: fullName });
        break;
      case "regular": {
        const terms = vault.open<SealedRegular>(sealed);
        const guests = [terms.visitor];
        named.visits.set(id, { ...terms, guests, unitLabel: unit(), hostName: fullName });
        break;
      }
      case "membership":
        named.others.set(id, concernedMember({ fullName, unitLabel: unit() }));
        break;
      case "invitation":
        named.others.set(id, concernedMember(vault.open<Invitee>(sealed)));
        break;
      case "ban": {
        const { name, vehiclePlate, reason } = vault.open<BanTerms>(sealed);
        named.others.set(id, { ...NOBODY, people: [{ name, vehiclePlate }], reason });
      }
    }
  }
  return named;
}
