import { answers, type Page } from "@/domain/api/route";
import { choice, cursor, fields, id, list } from "@/domain/common/fields";
import { joinSchema, peopleQuery, placeSchema, settingsSchema } from "./schemas";
import {
  type Community,
  type Decisions,
  type DirectoryEntry,
  type Invite,
  type MemberCounts,
  type MemberDetails,
  type Membership,
  type MyMembership,
  ROLES,
  type TimeZoneChoice,
} from "./types";

export const MOST_DECISIONS = 500;

export const communityRoutes = {
  listMyMemberships: answers<Page<MyMembership>>().to({
    method: "GET",
    path: "/me/memberships",
    summary: "List the caller's memberships in every state, each with its community",
    access: "user",
  }),
  createCommunity: answers<Community>().to({
    method: "POST",
    path: "/communities",
    summary: "Create a community, with the caller as its admin",
    access: "user",
    input: settingsSchema,
  }),
  updateCommunity: answers<Community>().to({
    method: "PATCH",
    path: "/communities/:communityId",
    summary: "Change a community's settings. Existing passes are left alone",
    access: "admin",
    input: settingsSchema.partial(),
  }),
  rotateInviteCode: answers<Community>().to({
    method: "POST",
    path: "/communities/:communityId/invite-code",
    summary: "Replace the invite code",
    access: "admin",
  }),
  getInvite: answers<Invite>().to({
    method: "GET",
    path: "/communities/:communityId/invite",
    summary: "Read the invite code, its link, and a poster of both to print",
    access: "admin",
  }),
  listTimeZones: answers<Page<TimeZoneChoice>>().to({
    method: "GET",
    path: "/time-zones",
    summary: "List the time zones that a community can have",
    access: "user",
  }),
  joinCommunity: answers<MyMembership>().to({
    method: "POST",
    path: "/communities/join",
    summary: "Ask to join the community that has this invite code",
    access: "user",
    input: joinSchema,
  }),
  approveMembership: answers<Membership>().to({
    method: "POST",
    path: "/memberships/:membershipId/approve",
    summary: "Approve a request to join, with a role and a unit",
    access: "user",
    input: placeSchema,
  }),
  rejectMembership: answers<Membership>().to({
    method: "POST",
    path: "/memberships/:membershipId/reject",
    summary: "Reject a request to join",
    access: "user",
  }),
  decideMemberships: answers<Decisions>().to({
    method: "POST",
    path: "/communities/:communityId/memberships/decide",
    summary: "Approve many requests to join as they stand, or reject them",
    access: "admin",
    input: fields({
      decision: choice(["approved", "rejected"]).required("Choose approved or rejected"),
      membershipIds: list(
        id().required("Not a valid id"),
        MOST_DECISIONS,
        `Decide at most ${MOST_DECISIONS} requests at once`,
      )
        .required("Choose a request")
        .min(1, "Choose a request"),
    }),
  }),
  changeMembership: answers<Membership>().to({
    method: "PATCH",
    path: "/memberships/:membershipId",
    summary: "Change a member's role or unit",
    access: "user",
    input: placeSchema,
  }),
  removeMembership: answers<Membership>().to({
    method: "POST",
    path: "/memberships/:membershipId/remove",
    summary: "Remove a member, which cancels their open passes",
    access: "user",
  }),
  leaveCommunity: answers<Membership>().to({
    method: "POST",
    path: "/memberships/:membershipId/leave",
    summary: "End the caller's own membership, or withdraw their request",
    access: "user",
  }),
  listMembers: answers<Page<MemberDetails>>().to({
    method: "POST",
    path: "/communities/:communityId/members/search",
    summary: "List or search members, newest first, or pending requests, oldest first",
    access: "admin",
    readOnly: true,
    input: fields({
      status: choice(["approved", "pending"]),
      role: choice(ROLES),
      query: peopleQuery(),
      cursor: cursor(),
    }),
  }),
  countMembers: answers<MemberCounts>().to({
    method: "GET",
    path: "/communities/:communityId/members/counts",
    summary: "Count members by role, and pending requests",
    access: "admin",
  }),
  searchDirectory: answers<Page<DirectoryEntry>>().to({
    method: "POST",
    path: "/communities/:communityId/directory/search",
    summary: "Find members by name or unit. An empty query finds nobody",
    access: "staff",
    readOnly: true,
    input: fields({ query: peopleQuery() }),
  }),
};
