import { answers, type Done, type Page } from "@/domain/api/route";
import { choice, cursor, exactText, fields, id, list } from "@/domain/common/fields";
import type { Pass } from "@/domain/passes/types";
import { banSchema } from "./ban-schema";
import { type Ban, FOUND_VIA, type GateAnswer, type GateCounts, type OpenStay } from "./types";

export const LONGEST_GATE_QUERY = 100;

const via = choice(FOUND_VIA);
const visitorIds = list(id().required("Name a visitor"), 20, "Name at most 20 visitors")
  .required("Name the visitors")
  .min(1, "Name the visitors");

export const gateRoutes = {
  verifyCode: answers<GateAnswer>().to({
    method: "POST",
    path: "/communities/:communityId/gate/verify",
    summary: "Get the verdict on a scanned or typed code. A refusal is recorded",
    access: "staff",
    readOnly: true,
    input: fields({ code: exactText().required("Enter a code") }),
  }),
  verifyPass: answers<GateAnswer>().to({
    method: "POST",
    path: "/communities/:communityId/gate/passes/:passId/verify",
    summary: "Get the verdict on a pass that was found without its code. A refusal is recorded",
    access: "staff",
    readOnly: true,
  }),
  checkIn: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/visitors/:visitorId/check-in",
    summary: "Admit one visitor",
    access: "user",
    input: fields({ via }),
  }),
  checkInTogether: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/check-in",
    summary: "Admit several of a pass's visitors, all or none",
    access: "user",
    input: fields({ visitorIds, via }),
  }),
  checkOut: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/visitors/:visitorId/check-out",
    summary: "Record that a visitor has left, whatever the state of their pass",
    access: "user",
  }),
  checkOutTogether: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/check-out",
    summary: "Record that several of a pass's visitors have left, all or none",
    access: "user",
    input: fields({ visitorIds }),
  }),
  undoCheckIn: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/undo-check-in",
    summary: "Take back the caller's own check-ins of the last two minutes",
    access: "user",
    input: fields({ visitorIds }),
  }),
  searchGate: answers<Page<Pass>>().to({
    method: "POST",
    path: "/communities/:communityId/gate/search",
    summary: "Find current and upcoming passes by visitor, unit, host or part of a plate",
    access: "staff",
    readOnly: true,
    input: fields({
      query: exactText().max(LONGEST_GATE_QUERY, `Use at most ${LONGEST_GATE_QUERY} characters`),
      cursor: cursor(),
    }),
  }),
  listInside: answers<Page<OpenStay>>().to({
    method: "GET",
    path: "/communities/:communityId/inside",
    summary: "List who is inside, overstays first",
    access: "staff",
    input: fields({ cursor: cursor() }),
  }),
  countAtGate: answers<GateCounts>().to({
    method: "GET",
    path: "/communities/:communityId/gate/counts",
    summary: "Count who is expected today, inside and waiting",
    access: "staff",
  }),
  listBans: answers<Page<Ban>>().to({
    method: "GET",
    path: "/communities/:communityId/bans",
    summary: "List the bans in force, newest first",
    access: "staff",
    input: fields({ cursor: cursor() }),
  }),
  addBan: answers<Ban>().to({
    method: "POST",
    path: "/communities/:communityId/bans",
    summary: "Ban a name, a plate or both",
    access: "admin",
    input: banSchema,
  }),
  liftBan: answers<Done>().to({
    method: "POST",
    path: "/communities/:communityId/bans/:banId/lift",
    summary: "End a ban",
    access: "admin",
  }),
  clearNamesake: answers<Pass>().to({
    method: "POST",
    path: "/communities/:communityId/bans/:banId/clear",
    summary: "Free one visitor who only shares a banned person's name",
    access: "admin",
    input: fields({
      passId: id().required("Name the pass"),
      visitorId: id().required("Name the visitor"),
    }),
  }),
};
