import { answers, type Page } from "@/domain/api/route";
import { cursor, exactText, fields, id, wholeNumber } from "@/domain/common/fields";
import { gateRoutes } from "@/domain/gate/routes";
import { reasonField } from "@/domain/passes/schemas";
import { newRegularSchema, regularDraftSchema } from "./schemas";
import type { Regular, RegularVisit } from "./types";

const MONTH_PROBLEM = "Use a month like 2027-01";

export const regularRoutes = {
  createRegular: answers<Regular>().to({
    method: "POST",
    path: "/regulars",
    summary: "Give someone who comes on set weekdays one lasting code",
    access: "user",
    input: newRegularSchema,
  }),
  listRegulars: answers<Page<Regular>>().to({
    method: "GET",
    path: "/regulars",
    summary: "List the caller's regulars in one community, those that are over last",
    access: "user",
    input: fields({ communityId: id().required("Choose a community"), cursor: cursor() }),
  }),
  listPendingRegulars: answers<Page<Regular>>().to({
    method: "GET",
    path: "/communities/:communityId/regulars/pending",
    summary: "List the regulars that wait for approval, oldest first",
    access: "admin",
    input: fields({ cursor: cursor() }),
  }),
  searchRegulars: answers<Page<Regular>>().to({
    method: "POST",
    path: "/communities/:communityId/regulars/search",
    summary: "List the approved regulars, newest first, or find them by name, host, unit or plate",
    access: "admin",
    readOnly: true,
    input: gateRoutes.searchGate.input,
  }),
  getRegular: answers<Regular>().to({
    method: "GET",
    path: "/regulars/:regularId",
    summary: "Read a regular, as its host or an admin",
    access: "user",
  }),
  listRegularVisits: answers<Page<RegularVisit>>().to({
    method: "GET",
    path: "/regulars/:regularId/visits",
    summary: "List a regular's stays in one month",
    access: "user",
    input: fields({
      month: exactText()
        .required(MONTH_PROBLEM)
        .matches(/^2\d{3}-(0[1-9]|1[0-2])$/, MONTH_PROBLEM),
    }),
  }),
  editRegular: answers<Regular>().to({
    method: "PATCH",
    path: "/regulars/:regularId",
    summary: "Replace a regular's person, purpose and schedule. Its code stays",
    access: "user",
    input: regularDraftSchema,
  }),
  pauseRegular: answers<Regular>().to({
    method: "POST",
    path: "/regulars/:regularId/pause",
    summary: "Stop a regular's code until it is resumed",
    access: "user",
  }),
  resumeRegular: answers<Regular>().to({
    method: "POST",
    path: "/regulars/:regularId/resume",
    summary: "Let a paused regular come again",
    access: "user",
  }),
  recodeRegular: answers<Regular>().to({
    method: "POST",
    path: "/regulars/:regularId/recode",
    summary: "Replace a regular's code and link",
    access: "user",
  }),
  endRegular: answers<Regular>().to({
    method: "POST",
    path: "/regulars/:regularId/end",
    summary: "End a regular for good, as its host",
    access: "user",
  }),
  approveRegular: answers<Regular>().to({
    method: "POST",
    path: "/regulars/:regularId/approve",
    summary: "Approve the version of a regular that the admin saw",
    access: "user",
    input: fields({
      version: wholeNumber(1, 2 ** 31 - 1).required("Send the version that you saw"),
    }),
  }),
  rejectRegular: answers<Regular>().to({
    method: "POST",
    path: "/regulars/:regularId/reject",
    summary: "Reject a regular with a reason, as an admin",
    access: "user",
    input: fields({ reason: reasonField }),
  }),
  revokeRegular: answers<Regular>().to({
    method: "POST",
    path: "/regulars/:regularId/revoke",
    summary: "End an approved regular with a reason, as an admin",
    access: "user",
    input: fields({ reason: reasonField }),
  }),
};
