import { answers, type Page } from "@/domain/api/route";
import { cursor, fields, wholeNumber } from "@/domain/common/fields";
import { passListSchema, passSearchSchema } from "./lists";
import type { PastVisitor } from "./presets";
import { newPassSchema, passEditSchema, reasonSchema } from "./schemas";
import type { TimelineEntry } from "./timeline";
import type { Pass } from "./types";

const paged = fields({ cursor: cursor() });

export const passRoutes = {
  createPass: answers<Pass>().to({
    method: "POST",
    path: "/passes",
    summary: "Make a pass for 1 to 20 visitors",
    access: "user",
    input: newPassSchema,
  }),
  listPasses: answers<Page<Pass>>().to({
    method: "GET",
    path: "/passes",
    summary:
      "List the caller's passes, or for an admin their community's: current ones by their end, past ones newest first",
    access: "user",
    input: passListSchema,
  }),
  searchPasses: answers<Page<Pass>>().to({
    method: "POST",
    path: "/passes/search",
    summary:
      "Narrow a list of passes by a visitor's name. A page may be empty: only a null nextCursor ends the search",
    access: "user",
    input: passSearchSchema,
    readOnly: true,
  }),
  listPendingPasses: answers<Page<Pass>>().to({
    method: "GET",
    path: "/communities/:communityId/pending-passes",
    summary: "List the passes that wait for an admin's approval, oldest first",
    access: "admin",
    input: paged,
  }),
  listPastVisitors: answers<Page<PastVisitor>>().to({
    method: "GET",
    path: "/me/visitors",
    summary: "List the people whom the caller invited lately, newest first, on one page",
    access: "user",
  }),
  getPass: answers<Pass>().to({
    method: "GET",
    path: "/passes/:passId",
    summary: "Read a pass, as its host or as a guard or admin of its community",
    access: "user",
  }),
  getPassTimeline: answers<Page<TimelineEntry>>().to({
    method: "GET",
    path: "/passes/:passId/timeline",
    summary: "List what happened to a pass, when and by whom, oldest first",
    access: "user",
    input: paged,
  }),
  editPass: answers<Pass>().to({
    method: "PATCH",
    path: "/passes/:passId",
    summary: "Edit one's own pass, while it is pending or before its start",
    access: "user",
    input: passEditSchema,
  }),
  cancelPass: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/cancel",
    summary: "Cancel one's own pass",
    access: "user",
  }),
  approvePass: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/approve",
    summary: "As an admin, approve the named version of a pending pass",
    access: "user",
    input: fields({ version: wholeNumber(0, 2 ** 31 - 1).required("Send the pass's version") }),
  }),
  rejectPass: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/reject",
    summary: "As an admin, reject a pending pass with a reason",
    access: "user",
    input: reasonSchema,
  }),
  revokePass: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/revoke",
    summary: "As an admin, cancel an approved pass with a reason",
    access: "user",
    input: reasonSchema,
  }),
};
