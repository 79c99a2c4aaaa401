import type { requestRoutes } from "@/domain/requests/routes";
import type { Subject } from "@/server/src/platform/subject";
import { getMailChoices, setMailChoices } from "./choices";
import { countRequests } from "./counts";
import { mailDigests } from "./digest";

export const requestSubject: Subject<typeof requestRoutes> = {
  handlers: { countRequests, getMailChoices, setMailChoices },
  jobs: [mailDigests],
};
