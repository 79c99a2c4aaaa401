import { answers, type Page } from "@/domain/api/route";
import { choice, cursor, fields, optionalLine } from "@/domain/common/fields";
import { eventFilterSchema, RECORD_VIEWS, stayFilterSchema } from "./filter";
import type { GateWorker, Overview, RecordEvent, RecordStay, Verification } from "./types";

export const recordRoutes = {
  searchRecord: answers<Page<RecordEvent>>().to({
    method: "POST",
    path: "/communities/:communityId/log/search",
    summary: "List or search the security record, newest first. A short page need not be the last",
    access: "admin",
    readOnly: true,
    input: eventFilterSchema.shape({ cursor: cursor() }),
  }),
  searchStays: answers<Page<RecordStay>>().to({
    method: "POST",
    path: "/communities/:communityId/log/inside",
    summary: "List who was inside at any time between two moments, also if they never checked out",
    access: "admin",
    readOnly: true,
    input: stayFilterSchema.shape({ cursor: cursor() }),
  }),
  listGateWorkers: answers<Page<GateWorker>>().to({
    method: "GET",
    path: "/communities/:communityId/log/staff",
    summary: "List present and former guards and admins, to filter the record by",
    access: "admin",
    input: fields({ cursor: cursor() }),
  }),
  exportWholeRecord: answers<string>().to({
    method: "GET",
    path: "/communities/:communityId/log.csv",
    summary: "Export the whole security record. Its last row holds the chain's head",
    access: "admin",
    download: "text/csv",
  }),
  exportRecord: answers<string>().to({
    method: "POST",
    path: "/communities/:communityId/log.csv",
    summary: "Export a filtered view of the record. Its last row holds the chain's head",
    access: "admin",
    readOnly: true,
    download: "text/csv",
    input: eventFilterSchema.shape({ view: choice(RECORD_VIEWS) }),
  }),
  verifyRecord: answers<Verification>().to({
    method: "POST",
    path: "/communities/:communityId/log/verify",
    summary: "Check the next stretch of the record's chain, and that it holds an export's head",
    access: "admin",
    readOnly: true,
    input: fields({ head: optionalLine(200), cursor: cursor() }),
  }),
  getOverview: answers<Overview>().to({
    method: "GET",
    path: "/communities/:communityId/overview",
    summary: "Count who is inside, today's entries and refusals, and arrivals by hour and by day",
    access: "admin",
  }),
};
