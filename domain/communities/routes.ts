import { answers, type Page } from "@/domain/api/route";
import type { MyMembership } from "./types";

export const communityRoutes = {
  listMyMemberships: answers<Page<MyMembership>>().to({
    method: "GET",
    path: "/me/memberships",
    summary: "List the caller's memberships in every state, each with its community",
    access: "user",
  }),
};
