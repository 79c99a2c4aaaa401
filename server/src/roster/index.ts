import type { rosterRoutes } from "@/domain/roster/routes";
import type { Subject } from "@/server/src/platform/subject";
import { acceptInvitation, readInvitation } from "./accepting";
import { importRoster, previewRoster } from "./importing";
import {
  getRosterProgress,
  listInvitations,
  resendInvitation,
  withdrawInvitation,
} from "./managing";
import { sendInvitation, tendInvitations } from "./sending";

export const rosterSubject: Subject<typeof rosterRoutes> = {
  handlers: {
    previewRoster,
    importRoster,
    getRosterProgress,
    listInvitations,
    resendInvitation,
    withdrawInvitation,
    readInvitation,
    acceptInvitation,
  },
  jobs: [sendInvitation, tendInvitations],
};
