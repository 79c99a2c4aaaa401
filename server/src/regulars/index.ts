import { requireSeenVersion } from "@/domain/regulars/changes";
import type { regularRoutes } from "@/domain/regulars/routes";
import type { Subject } from "@/server/src/platform/subject";
import { changeRegular, createRegular, editRegular } from "./change";
import { makeDuePasses } from "./day-passes";
import { listPendingRegulars, listRegulars, listRegularVisits, searchRegulars } from "./lists";
import { mountRegularPage } from "./page";
import { drawCodeAndLink, readRegularAsCaller } from "./records";

const ENDED = { status: "cancelled", paused: false } as const;

export const regularSubject: Subject<typeof regularRoutes> = {
  handlers: {
    createRegular,
    editRegular,
    listRegulars,
    listPendingRegulars,
    listRegularVisits,
    searchRegulars,
    getRegular: async (ctx, { regularId }) => (await readRegularAsCaller(ctx, regularId)).regular,
    pauseRegular: (tx, { regularId }) =>
      changeRegular(tx, regularId, "pause", () => ({ paused: true })),
    resumeRegular: (tx, { regularId }) =>
      changeRegular(tx, regularId, "resume", () => ({ paused: false })),
    recodeRegular: (tx, { regularId }) =>
      changeRegular(tx, regularId, "recode", () => drawCodeAndLink(tx)),
    endRegular: (tx, { regularId }) => changeRegular(tx, regularId, "end", () => ENDED),
    approveRegular: (tx, { regularId, version }) =>
      changeRegular(tx, regularId, "approve", (regular) => {
        requireSeenVersion(regular, version);
        return { status: "approved", decidedBy: tx.caller.userId };
      }),
    rejectRegular: (tx, { regularId, reason: rejectReason }) =>
      changeRegular(tx, regularId, "reject", () => ({
        status: "rejected",
        rejectReason,
        decidedBy: tx.caller.userId,
      })),
    revokeRegular: (tx, { regularId, reason: rejectReason }) =>
      changeRegular(tx, regularId, "revoke", () => ({
        ...ENDED,
        rejectReason,
        decidedBy: tx.caller.userId,
      })),
  },
  jobs: [{ name: "make_day_passes", schedule: "*/15 * * * *", run: (ctx) => makeDuePasses(ctx) }],
  mount: mountRegularPage,
};
