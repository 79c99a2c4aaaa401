import { answers, type Page } from "@/domain/api/route";
import { cursor, fields } from "@/domain/common/fields";
import type { Pass } from "@/domain/passes/types";
import { walkInSchema } from "./schemas";
import type { WalkIn } from "./types";

export const walkInRoutes = {
  createWalkIn: answers<Pass>().to({
    method: "POST",
    path: "/communities/:communityId/walk-ins",
    summary: "Ask a member to confirm a visitor who has no pass",
    access: "staff",
    input: walkInSchema,
  }),
  listWalkIns: answers<Page<WalkIn>>().to({
    method: "GET",
    path: "/communities/:communityId/walk-ins",
    summary: "List walk-ins that wait, are confirmed but not yet in, or lately came to nothing",
    access: "staff",
    input: fields({ cursor: cursor() }),
  }),
  listMyWalkIns: answers<Page<Pass>>().to({
    method: "GET",
    path: "/me/walk-ins",
    summary: "List the walk-ins that wait for the caller's answer, in any community",
    access: "user",
    input: fields({ cursor: cursor() }),
  }),
  confirmWalkIn: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/confirm",
    summary: "Confirm a walk-in as its host, which gives the visitor two hours to enter",
    access: "user",
  }),
  declineWalkIn: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/decline",
    summary: "Decline a walk-in as its host",
    access: "user",
  }),
  closeWalkIn: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/close",
    summary: "Close a waiting walk-in, as a guard or admin",
    access: "user",
  }),
  askAnotherHost: answers<Pass>().to({
    method: "POST",
    path: "/passes/:passId/ask-another",
    summary: "Close a waiting walk-in, and send a new one to another member of that unit",
    access: "user",
    input: walkInSchema.pick(["hostUserId"]),
  }),
};
