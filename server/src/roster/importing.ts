import { tooOften } from "@/domain/api/refusal";
import type { Input } from "@/domain/api/routes";
import { notAWorkbook, WORKBOOK_TYPE } from "@/domain/roster/files";
import { ROSTER_LIMITS, tally } from "@/domain/roster/invitations";
import { type KnownPerson, planImport, type PlannedRow, toPreview } from "@/domain/roster/plan";
import { type Entry, readRoster, type Roster } from "@/domain/roster/reading";
import type { RosterPreview, RosterTally } from "@/domain/roster/types";
import { openContactDetails } from "@/server/src/accounts/contacts";
import { openName } from "@/server/src/accounts/names";
import { readCommunity } from "@/server/src/communities/records";
import { lockAsAdmin } from "@/server/src/communities/settings";
import { spend } from "@/server/src/platform/limits";
import { newId } from "@/server/src/platform/random";
import type { MemberContext, MemberTransaction } from "@/server/src/platform/subject";
import { audit } from "@/server/src/record/audit";
import { readDelimited } from "./delimited";
import { paced, pacedMap } from "./pacing";
import {
  type InvitationRecord,
  issued,
  OPENED_COLUMNS,
  openInvitation,
  saveInvitations,
} from "./records";
import { queueInvitations, whyNotTextable } from "./sending";
import { readWorkbook } from "./workbook";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04", "latin1");
/** Each takes memory, a share of the event loop and perhaps a connection. */
const MOST_AT_ONCE = 4;
let running = 0;

async function unlessBusy<Result>(work: () => Promise<Result>): Promise<Result> {
  if (running >= MOST_AT_ONCE) throw tooOften("The server is busy with other rosters", 10);
  running++;
  return work().finally(() => running--);
}

async function readFile(ctx: MemberContext, { file }: Input<"previewRoster">): Promise<Roster> {
  const isZip = ZIP_SIGNATURE.equals(file.bytes.subarray(0, ZIP_SIGNATURE.length));
  if (!isZip && file.type === WORKBOOK_TYPE) throw notAWorkbook();
  const sheets = isZip ? await readWorkbook(file.bytes) : [await readDelimited(file.bytes)];
  const { country } = await readCommunity(ctx, ctx.member.communityId);
  return paced(readRoster(sheets, country));
}

async function knownMembers({ db, vault, member }: MemberContext): Promise<KnownPerson[]> {
  const rows = await db
    .selectFrom("memberships as m")
    .innerJoin("users as u", "u.id", "m.user_id")
    .leftJoin("identities as e", (on) =>
      on.onRef("e.user_id", "=", "u.id").on("e.kind", "=", "email"),
    )
    .leftJoin("identities as p", (on) =>
      on.onRef("p.user_id", "=", "u.id").on("p.kind", "=", "phone"),
    )
    .select([
      "m.sealed_unit",
      "u.sealed_name",
      "u.sealed",
      "e.sealed as email",
      "p.sealed as phone",
    ])
    .where("m.community_id", "=", member.communityId)
    .where("m.status", "in", ["approved", "pending"])
    .execute();
  return pacedMap(rows, (row) => {
    const { phone, contactEmail } = openContactDetails(vault, row.sealed);
    const signsInWith = [row.email, row.phone].map((sealed) =>
      sealed ? vault.open<string>(sealed) : "",
    );
    return {
      fullName: openName(vault, row.sealed_name),
      unitLabel: vault.open<string>(row.sealed_unit),
      contacts: [...new Set([phone, contactEmail, ...signsInWith])].filter(Boolean),
    };
  });
}

async function plan(ctx: MemberContext, entries: Entry[]): Promise<PlannedRow<InvitationRecord>[]> {
  const rows = await ctx.db
    .selectFrom("invitations")
    .select(OPENED_COLUMNS)
    .where("community_id", "=", ctx.member.communityId)
    .execute();
  return paced(
    planImport(entries, {
      invitations: await pacedMap(rows, (row) => openInvitation(ctx.vault, row)),
      members: await knownMembers(ctx),
      whyNotTextable: (phone) => whyNotTextable(ctx.settings, phone),
      now: ctx.now,
    }),
  );
}

export function previewRoster(
  ctx: MemberContext,
  input: Input<"previewRoster">,
): Promise<RosterPreview> {
  return unlessBusy(async () => {
    const { entries, notes } = await readFile(ctx, input);
    return toPreview(await plan(ctx, entries), notes);
  });
}

export function importRoster(
  tx: MemberTransaction,
  input: Input<"importRoster">,
): Promise<RosterTally> {
  return unlessBusy(async () => {
    const { communityId, userId } = tx.member;
    await spend(tx, ROSTER_LIMITS.imports, userId);
    const { entries } = await readFile(tx, input);
    await lockAsAdmin(tx);
    const rows = await plan(tx, entries);

    const corrected = rows.flatMap(({ outcome, earlier, invitee }) =>
      outcome === "update" && earlier ? [{ ...earlier, ...invitee }] : [],
    );
    const fresh = await pacedMap(rows, ({ outcome, earlier, invitee, sentTo }) =>
      outcome === "invite" && sentTo
        ? [issued({ ...invitee, id: earlier?.id ?? newId(), communityId, sentTo }, tx.now)]
        : [],
    );
    await saveInvitations(tx, corrected, "corrected");
    await queueInvitations(tx, fresh.flat());

    const counts = tally(rows);
    const detail = { rows: rows.length, invited: counts.invite, corrected: counts.update };
    audit(tx, { communityId, action: "roster_imported", actorId: userId, detail });
    return counts;
  });
}
