import { invalid } from "@/domain/api/refusal";
import type { Input } from "@/domain/api/routes";
import { hasAccess } from "@/domain/communities/roles";
import { concernedMember, concernedOnPass, NOBODY } from "@/domain/record/concerned";
import { concernMatcher, filtersInUse } from "@/domain/record/filter";
import { actionsOf } from "@/domain/record/kinds";
import { arrivalSpans, chartArrivals } from "@/domain/record/overview";
import type { recordRoutes } from "@/domain/record/routes";
import { closingRow, eventTable, EXPORTS, stayTable, type Table } from "@/domain/record/table";
import type { Concerned, RecordEvent, RecordStay } from "@/domain/record/types";
import { NOT_A_HEAD } from "@/domain/record/wording";
import { type CallerContext, type Context, type Handlers, pageOf, spend, where } from "./context";
import { audit } from "./news";
import { readPass } from "./pass-store";
import { communityOf, nameOf } from "./people";
import { regularsWhere } from "./regulars";
import type { StoredEvent } from "./state";

type Search = Input<"exportRecord">;

function concernedBy(ctx: Context, { passId, subjectId: id, action }: StoredEvent): Concerned {
  if (passId) return concernedOnPass(readPass(ctx, passId), id ?? null, action);
  if (!id) return NOBODY;
  const [regular] = regularsWhere(ctx, { id });
  if (regular) return concernedOnPass({ ...regular, guests: [regular.visitor] }, null, action);
  const [member] = where(ctx.state.memberships, { id });
  if (member) return concernedMember({ ...member, fullName: nameOf(ctx, member.userId) });
  const sent = ctx.state.invitations.find(({ invitation }) => invitation.id === id);
  if (sent) return concernedMember(sent.invitation);
  const [ban] = where(ctx.state.bans, { id });
  if (!ban) return NOBODY;
  const { name, vehiclePlate, reason } = ban;
  return { ...NOBODY, people: [{ name, vehiclePlate }], reason };
}

function findEvents(ctx: Context, search: Search): RecordEvent[] {
  const { communityId, actorId, from, to, kinds } = search;
  return where(ctx.state.events, { communityId, actorId })
    .filter(({ action }) => actionsOf(kinds).includes(action))
    .filter(
      ({ at }) => (!from || new Date(at) >= new Date(from)) && (!to || new Date(at) < new Date(to)),
    )
    .map((event) => ({
      ...concernedBy(ctx, event),
      id: event.id,
      seq: event.seq,
      at: event.at,
      action: event.action,
      actorId: event.actorId,
      actorName: event.actorId && nameOf(ctx, event.actorId),
      passId: event.passId ?? null,
      detail: event.detail ?? {},
    }))
    .filter(concernMatcher(search))
    .reverse();
}

function findStays(ctx: Context, search: Search): RecordStay[] {
  const { communityId, actorId, from, to } = search;
  return where(ctx.state.stays, { communityId })
    .filter((stay) => !actorId || [stay.checkedInBy, stay.checkedOutBy].includes(actorId))
    .filter(({ checkedInAt }) => !to || new Date(checkedInAt) < new Date(to))
    .filter(({ checkedOutAt: out }) => !from || !out || new Date(out) >= new Date(from))
    .map((stay) => ({
      ...concernedOnPass(readPass(ctx, stay.passId), stay.visitorId),
      id: stay.id,
      passId: stay.passId,
      checkedInAt: stay.checkedInAt,
      checkedInByName: nameOf(ctx, stay.checkedInBy),
      checkedOutAt: stay.checkedOutAt,
      checkedOutByName: stay.checkedOutBy && nameOf(ctx, stay.checkedOutBy),
    }))
    .filter(concernMatcher(search))
    .reverse();
}

function csvOf<Line>({ header, cells }: Table<Line>, lines: Line[], head: string): string {
  const quoted = (cell: string): string =>
    /[",;\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  const rows = [header, ...lines.map(cells), closingRow(header, lines.length, head)];
  return `\ufeff${rows.map((row) => `${row.map(quoted).join()}\r\n`).join("")}`;
}

function exportRecord(ctx: CallerContext, search: Search): string {
  const { communityId, from, to, view = "events" } = search;
  spend(ctx, EXPORTS, ctx.userId);
  const detail = { view, filters: filtersInUse(search), from, to };
  audit(ctx, { communityId, action: "record_exported", actorId: ctx.userId, detail });
  const head = ctx.state.events.at(-1)!.id;
  const { timeZone } = communityOf(ctx, communityId);
  return view === "inside"
    ? csvOf(stayTable(timeZone), findStays(ctx, search), head)
    : csvOf(eventTable(timeZone), findEvents(ctx, search), head);
}

export const record: Handlers<typeof recordRoutes> = {
  searchRecord: (ctx, search) => pageOf(findEvents(ctx, search), search.cursor),
  searchStays: (ctx, search) => pageOf(findStays(ctx, search), search.cursor),
  listGateWorkers(ctx, { communityId, cursor }) {
    const reassigned = where(ctx.state.events, { communityId, action: "membership_changed" })
      .filter(({ detail }) => [detail?.fields].flat().includes("role"))
      .map(({ subjectId }) => subjectId);
    const workers = where(ctx.state.memberships, { communityId })
      .filter(({ id, role }) => hasAccess(role, "staff") || reassigned.includes(id))
      .filter(({ status }) => status === "approved" || status === "removed")
      .map(({ userId, role, status }) => ({
        userId,
        fullName: nameOf(ctx, userId),
        role,
        current: status === "approved",
      }));
    return pageOf(workers, cursor);
  },
  exportWholeRecord: exportRecord,
  exportRecord,
  /** There is no hash chain: a head is an event's id, and the record is always intact. */
  verifyRecord({ state }, { communityId, head }) {
    const events = where(state.events, { communityId });
    if (head && !events.some(({ id }) => id === head)) throw invalid({ head: NOT_A_HEAD });
    return { checked: events.length, total: events.length, tampering: null, nextCursor: null };
  },
  getOverview(ctx, { communityId }) {
    const spans = arrivalSpans(ctx.now, communityOf(ctx, communityId).timeZone);
    const stays = where(ctx.state.stays, { communityId });
    const arrivals = stays.map(({ checkedInAt }) =>
      spans.starts.findLastIndex((start) => start <= new Date(checkedInAt)),
    );
    const refusals = where(ctx.state.events, { communityId, action: "entry_refused" });
    return {
      insideNow: where(stays, { checkedOutAt: null }).length,
      refusalsToday: refusals.filter(({ at }) => new Date(at) >= spans.todayStart).length,
      ...chartArrivals(spans, (span) => arrivals.filter((arrival) => arrival === span).length),
    };
  },
};
