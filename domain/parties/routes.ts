import { answers, type Page } from "@/domain/api/route";
import type { Pass } from "@/domain/passes/types";
import { partySchema } from "./party";

export const partyRoutes = {
  createParty: answers<Page<Pass>>().to({
    method: "POST",
    path: "/parties",
    summary: "Make the passes for up to 200 guests, 20 to a pass, all or none",
    access: "user",
    input: partySchema,
  }),
};
