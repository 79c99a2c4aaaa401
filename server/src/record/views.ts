import { invalid } from "@/domain/api/refusal";
import type { Page } from "@/domain/api/route";
import { concernMatcher, type RecordFilter } from "@/domain/record/filter";
import type { RecordEvent, RecordStay } from "@/domain/record/types";
import { readCursor, writeCursor } from "@/server/src/platform/paging";
import type { MemberContext } from "@/server/src/platform/subject";
import { type EventPosition, findEvents } from "./event-queries";
import { openEvents, openStays } from "./lines";
import { narrow } from "./narrowing";
import { findStays } from "./stay-queries";

/** Reads a filtered view a page at a time, for the screen and for an export alike. */
export type ViewReader<Line> = (cursor: string | undefined, most: number) => Promise<Page<Line>>;

function readEventCursor(cursor: string | undefined): EventPosition | null {
  if (!cursor) return null;
  const [, at, seq] = /^(\d{1,14})_(\d{1,9})$/.exec(cursor) ?? [];
  if (!at) throw invalid({ cursor: "Not a cursor from this list" });
  return { at: new Date(Number(at)), seq: Number(seq) };
}

export async function eventReader(
  ctx: MemberContext,
  filter: RecordFilter,
): Promise<ViewReader<RecordEvent>> {
  const { communityId } = ctx.member;
  const narrowing = await narrow(ctx, communityId, filter);
  return async (cursor, most) => {
    const before = readEventCursor(cursor);
    const { rows, next } = await findEvents(ctx, { communityId, filter, narrowing, before, most });
    return {
      items: (await openEvents(ctx, rows)).filter(concernMatcher(filter)),
      nextCursor: next ? `${next.at.getTime()}_${next.seq}` : null,
    };
  };
}

export async function stayReader(
  ctx: MemberContext,
  filter: RecordFilter,
): Promise<ViewReader<RecordStay>> {
  const { communityId } = ctx.member;
  const narrowing = await narrow(ctx, communityId, filter);
  return async (cursor, most) => {
    const before = readCursor(cursor);
    const rows = await findStays(ctx, { communityId, filter, narrowing, before, most });
    const last = rows[most - 1];
    return {
      items: (await openStays(ctx, rows)).filter(concernMatcher(filter)),
      nextCursor: last ? writeCursor({ at: last.in_at, id: last.id }) : null,
    };
  };
}
