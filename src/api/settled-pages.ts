import type { InfiniteData } from "@tanstack/react-query";
import type { Page } from "@/domain/api/route";
import { MINUTE } from "@/domain/common/time";

/** Even an old item can change, as when its host's account is deleted. */
export const TRUSTED_FOR = 15 * MINUTE;

export interface DatedPage extends Page<{ id: string }> {
  /** When the oldest of what it holds was read. */
  readAt?: number;
}

function trusted(page: DatedPage | undefined): DatedPage | undefined {
  return Math.abs(Date.now() - (page?.readAt ?? 0)) < TRUSTED_FOR ? page : undefined;
}

/** Ends a new first page where the old one ended, so that the held pages still follow it. */
function joined(top: DatedPage, old: DatedPage): DatedPage {
  const last = top.items[top.items.length - 1];
  const seam = old.items.findIndex(({ id }) => id === last?.id);
  if (seam < 0 || !top.nextCursor || top.nextCursor === old.nextCursor) return top;
  const ids = new Set(top.items.map(({ id }) => id));
  const pushedDown = old.items.slice(seam).filter(({ id }) => !ids.has(id));
  const { nextCursor, readAt } = old;
  return { ...top, items: [...top.items, ...pushedDown], nextCursor, readAt };
}

/**
 * One page of a list that grows at its top. React Query refreshes a list by asking for each loaded
 * page in turn: this reads the first, and gives back the others as they are held. Where the new
 * first page doesn't meet the old one, the cursors differ, and so every page is read.
 */
export async function readSparingly(
  read: () => Promise<DatedPage>,
  cursor: string | undefined,
  { pages, pageParams }: InfiniteData<DatedPage> = { pages: [], pageParams: [] },
): Promise<DatedPage> {
  const held = trusted(pages[cursor ? pageParams.indexOf(cursor) : 0]);
  if (held && cursor) return held;
  const page = { ...(await read()), readAt: Date.now() };
  return held && pages.length > 1 ? joined(page, held) : page;
}
