import { useState } from "react";
import type { UploadedFile } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { countOf } from "@/domain/common/text";
import { SECOND } from "@/domain/common/time";
import { MOST_BYTES, ROSTER_TYPES, tooManyBytes, WORKBOOK_TYPE } from "@/domain/roster/files";
import type { Invitation, RosterPreview, RosterProgress } from "@/domain/roster/types";
import { problemText } from "@/src/api/errors";
import { useServices } from "@/src/context";
import { useEnterCommunity } from "./communities";
import { type PagedList, usePagedList } from "./paged-list";
import { useRead } from "./read";
import { useDebounced } from "./time";
import { useWrite, type Write } from "./write";

/** Android and Windows have names of their own for CSV. */
const PICKABLE_TYPES = [...ROSTER_TYPES, "text/comma-separated-values", "application/vnd.ms-excel"];
/** Sending is no event in the community, so no live hint tells of it. */
const WHILE_SENDING = 2 * SECOND;

export function useRosterProgress(communityId: string): RosterProgress | undefined {
  const [sending, setSending] = useState(false);
  const refetchInterval = sending && WHILE_SENDING;
  const { data } = useRead("getRosterProgress", { communityId }, { refetchInterval });
  if (sending !== Boolean(data?.queued)) setSending(!sending);
  return data;
}

export function useInvitations({
  query = "",
  ...filter
}: Input<"listInvitations">): PagedList<Invitation> {
  const [showsQueued, setShowsQueued] = useState(false);
  const list = usePagedList(
    "listInvitations",
    { ...filter, query: useDebounced(query.trim()) },
    { keepPrevious: true, refetchInterval: showsQueued && WHILE_SENDING },
  );
  const queued = list.items?.some(({ state }) => state === "queued") ?? false;
  if (showsQueued !== queued) setShowsQueued(queued);
  return list;
}

export function useResendInvitation(): Write<"resendInvitation"> {
  return useWrite("resendInvitation", { done: "A new invitation is on its way" });
}

export function useWithdrawInvitation(): Write<"withdrawInvitation"> {
  return useWrite("withdrawInvitation", { done: "Invitation withdrawn" });
}

export function useImportRoster(): Write<"importRoster"> {
  return useWrite("importRoster", {
    done: ({ invite }) =>
      invite > 0 ? `Sending ${countOf(invite, "invitation")}` : "Roster updated",
  });
}

/** A roster that has been read, and not yet confirmed. */
export interface RosterDraft {
  name: string;
  file: UploadedFile;
  preview: RosterPreview;
}

export type RosterSource = "file" | "paste";

interface ReaderState {
  draft?: RosterDraft;
  reading?: RosterSource;
  /** Why the last one could not be read. */
  problem?: { source: RosterSource; message: string };
}

export interface RosterReader extends ReaderState {
  readFile: () => Promise<void>;
  readPasted: (text: string) => Promise<void>;
  discard: () => void;
}

export function useRosterReader(communityId: string): RosterReader {
  const { api, pickFile } = useServices();
  const [state, setState] = useState<ReaderState>({});

  async function read(source: RosterSource, name: string, file: UploadedFile): Promise<void> {
    setState({ reading: source });
    setState({ draft: { name, file, preview: await api.previewRoster({ communityId, file }) } });
  }

  async function readFile(): Promise<void> {
    const picked = await pickFile(PICKABLE_TYPES);
    if (!picked) return;
    if (picked.size > MOST_BYTES) throw tooManyBytes();
    const type = /\.xlsx$/i.test(picked.name) ? WORKBOOK_TYPE : "text/csv";
    await read("file", picked.name, { type, bytes: await picked.bytes() });
  }

  const fail = (source: RosterSource) => (error: unknown) =>
    setState({ problem: { source, message: problemText(error) } });

  return {
    ...state,
    readFile: () => readFile().catch(fail("file")),
    readPasted(text) {
      const file = { type: "text/plain", bytes: new TextEncoder().encode(text) };
      return read("paste", "Pasted cells", file).catch(fail("paste"));
    },
    discard: () => setState({}),
  };
}

export function useInvitationOffer(secret: string) {
  return useRead("readInvitation", { secret }, { live: false });
}

export function useAcceptInvitation(): Write<"acceptInvitation"> {
  return useWrite("acceptInvitation", {
    done: ({ status, community }) =>
      status === "approved" ? `Welcome to ${community.name}` : "Accepted. An admin will confirm it",
    onSuccess: useEnterCommunity(),
    refreshes: ["listMyMemberships"],
  });
}
