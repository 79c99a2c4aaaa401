import { answers, type Done, type Page } from "@/domain/api/route";
import { choice, cursor, exactText, fields } from "@/domain/common/fields";
import { peopleQuery } from "@/domain/communities/schemas";
import type { MyMembership } from "@/domain/communities/types";
import { MOST_BYTES, ROSTER_TYPES } from "./files";
import {
  type Invitation,
  INVITATION_STATUSES,
  type InvitationOffer,
  type RosterPreview,
  type RosterProgress,
  type RosterTally,
} from "./types";

const upload = { types: ROSTER_TYPES, maxBytes: MOST_BYTES };
const link = fields({
  secret: exactText().required("Open the whole link").max(100, "Open the link as it was sent"),
});

export const rosterRoutes = {
  previewRoster: answers<RosterPreview>().to({
    method: "POST",
    path: "/communities/:communityId/roster/preview",
    summary: "Show how a roster reads, and what importing it would do. Nothing changes",
    access: "admin",
    readOnly: true,
    upload,
  }),
  importRoster: answers<RosterTally>().to({
    method: "POST",
    path: "/communities/:communityId/roster/import",
    summary: "Invite everyone on a roster who is not known yet",
    access: "admin",
    upload,
  }),
  getRosterProgress: answers<RosterProgress>().to({
    method: "GET",
    path: "/communities/:communityId/roster/progress",
    summary: "Count invitations by state",
    access: "admin",
  }),
  listInvitations: answers<Page<Invitation>>().to({
    method: "POST",
    path: "/communities/:communityId/invitations/search",
    summary: "List or search invitations in the roster's order, by default those not yet accepted",
    access: "admin",
    readOnly: true,
    input: fields({ status: choice(INVITATION_STATUSES), query: peopleQuery(), cursor: cursor() }),
  }),
  resendInvitation: answers<Done>().to({
    method: "POST",
    path: "/communities/:communityId/invitations/:invitationId/resend",
    summary: "Send an invitation again, with a new link in place of the old",
    access: "admin",
  }),
  withdrawInvitation: answers<Done>().to({
    method: "POST",
    path: "/communities/:communityId/invitations/:invitationId/withdraw",
    summary: "Withdraw an invitation, so that its link stops working",
    access: "admin",
  }),
  readInvitation: answers<InvitationOffer>().to({
    method: "POST",
    path: "/invitations/read",
    summary: "Read what an invitation's link offers. Nothing is used up",
    access: "user",
    readOnly: true,
    input: link,
  }),
  acceptInvitation: answers<MyMembership>().to({
    method: "POST",
    path: "/invitations/accept",
    summary: "Accept an invitation",
    access: "user",
    input: link,
  }),
};
