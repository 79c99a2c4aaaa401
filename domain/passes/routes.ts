import { answers } from "@/domain/api/route";
import { newPassSchema } from "./schemas";
import type { Pass } from "./types";

export const passRoutes = {
  createPass: answers<Pass>().to({
    method: "POST",
    path: "/passes",
    summary: "Make a pass for 1 to 20 visitors",
    access: "user",
    input: newPassSchema,
  }),
  getPass: answers<Pass>().to({
    method: "GET",
    path: "/passes/:passId",
    summary: "Read a pass, as its host or as a guard or admin of its community",
    access: "user",
  }),
};
