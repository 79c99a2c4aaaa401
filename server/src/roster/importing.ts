import { tooOften } from "@/domain/api/refusal";
import type { Input } from "@/domain/api/routes";
import { notAWorkbook, WORKBOOK_TYPE } from "@/domain/roster/files";
import { ROSTER_LIMITS, tally } from "@/domain/roster/invitations";
import { planImport, type PlannedRow, toPreview } from "@/domain/roster/plan";
import { type Entry, readRoster, type Roster } from "@/domain/roster/reading";
import type { RosterPreview, RosterTally } from "@/domain/roster/types";
import { readCommunity } from "@/server/src/communities/records";
import { lockAsAdmin } from "@/server/src/communities/settings";
import { spend } from "@/server/src/platform/limits";
import { newId } from "@/server/src/platform/random";
import type { MemberContext, MemberTransaction } from "@/server/src/platform/subject";
import { rememberingHashes } from "@/server/src/platform/vault";
import { audit } from "@/server/src/record/audit";
import { readDelimited } from "./delimited";
import { paced, pacedMap } from "./pacing";
import { type InvitationRecord, issued, saveInvitations } from "./records";
import { queueInvitations } from "./sending";
import { readStanding } from "./standing";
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

async function plan(ctx: MemberContext, entries: Entry[]): Promise<PlannedRow<InvitationRecord>[]> {
  const invitees = entries.flatMap(({ usable, invitee }) => (usable ? invitee : []));
  return paced(planImport(entries, await readStanding(ctx, invitees)));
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
  request: MemberTransaction,
  input: Input<"importRoster">,
): Promise<RosterTally> {
  const tx = { ...request, vault: rememberingHashes(request.vault) };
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
