import type { communityRoutes } from "@/domain/communities/routes";
import type { Subject } from "@/server/src/platform/subject";
import {
  approveMembership,
  changeMembership,
  decideMemberships,
  rejectMembership,
} from "./deciding";
import { leaveCommunity, removeMembership } from "./ending";
import { joinCommunity, listMyMemberships } from "./joining";
import { countMembers, listMembers, searchDirectory } from "./people";
import { getInvite } from "./poster";
import { createCommunity, rotateInviteCode, updateCommunity } from "./settings";
import { appointAdmin, listAdminless } from "./successor";
import { listTimeZones } from "./zones";

export const communitySubject: Subject<typeof communityRoutes> = {
  handlers: {
    listMyMemberships,
    createCommunity,
    updateCommunity,
    rotateInviteCode,
    getInvite,
    listTimeZones,
    joinCommunity,
    approveMembership,
    rejectMembership,
    decideMemberships,
    changeMembership,
    removeMembership,
    leaveCommunity,
    listMembers,
    countMembers,
    searchDirectory,
  },
  commands: [listAdminless, appointAdmin],
};
