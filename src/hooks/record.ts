import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { RecordFilter, RecordView } from "@/domain/record/filter";
import { exportFileName, isWholeExport } from "@/domain/record/table";
import type {
  GateWorker,
  Overview,
  RecordEvent,
  RecordStay,
  Verification,
} from "@/domain/record/types";
import { NoConnection } from "@/src/api/errors";
import { type PagedList, usePagedList } from "./paged-list";
import { useRead } from "./read";
import { useShare } from "./share";
import { useWrite, type Write } from "./write";

export type RecordLine = RecordEvent | RecordStay;

export function useOverview(communityId: string): UseQueryResult<Overview> {
  return useRead("getOverview", { communityId });
}

/** It doesn't follow the gate, so that lines stay where they are while someone studies them. */
export function useRecord(
  communityId: string,
  view: RecordView,
  filter: RecordFilter,
): PagedList<RecordLine> {
  const route = view === "inside" ? "searchStays" : "searchRecord";
  const list: PagedList<RecordLine> = usePagedList(
    route,
    { communityId, ...filter },
    { live: false },
  );
  const { firstPage, hasMore, loadingMore, error, onLoadMore } = list;
  const count = list.items?.length ?? 0;

  // A search can answer with an empty page that isn't its last. Reading goes on until lines come.
  const [asked, setAsked] = useState<{ firstPage: unknown; count: number }>();
  const unanswered = count === 0 || (asked?.firstPage === firstPage && asked?.count === count);
  const searching = unanswered && hasMore && !error;
  useEffect(() => {
    if (searching && !loadingMore) onLoadMore();
  }, [searching, loadingMore, onLoadMore]);

  return {
    ...list,
    loading: list.loading || (searching && count === 0),
    loadingMore: searching && count > 0,
    onLoadMore() {
      if (hasMore && !unanswered) setAsked({ firstPage, count });
    },
  };
}

export function useGateWorkers(communityId: string): PagedList<GateWorker> {
  return usePagedList("listGateWorkers", { communityId }, { live: false });
}

export function useRecordExport(zone: string): Write<"exportRecord"> {
  const share = useShare();
  return useWrite("exportRecord", {
    quiet: true,
    async onSuccess(text, { view = "events" }) {
      // Behind some proxies a download that broke off ends as if it were whole.
      if (!isWholeExport(text)) throw new NoConnection();
      await share.file({ name: exportFileName(view, new Date(), zone), type: "text/csv", text });
    },
  });
}

interface RecordCheck {
  /** Rejects if a step fails. */
  start: (head?: string | null) => Promise<void>;
  /** The latest step, which is the outcome once it has no `nextCursor`. */
  step: Verification | undefined;
}

/** Verifies the record a step at a time, until it is done or the component goes. */
export function useRecordCheck(communityId: string): RecordCheck {
  const { attempt } = useWrite("verifyRecord", { quiet: true });
  const [step, setStep] = useState<Verification>();
  const wanted = useRef(false);
  useEffect(() => () => void (wanted.current = false), []);

  async function start(head?: string | null): Promise<void> {
    wanted.current = true;
    setStep(undefined);
    let cursor: string | undefined;
    do {
      const next = await attempt({ communityId, head, cursor });
      setStep(next);
      cursor = next.nextCursor ?? undefined;
    } while (cursor && wanted.current);
  }
  return { start, step };
}
