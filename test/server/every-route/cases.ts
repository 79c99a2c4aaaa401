import { randomUUID } from "node:crypto";
import type { RouteName } from "@/domain/api/routes";
import { HOUR } from "@/domain/common/time";
import type { MailingBackend } from "@/test/server/accounts/support";
import type { Person } from "@/test/support/estate";
import { ACCOUNT_CASES } from "./account-cases";
import {
  ADMIN,
  ALONE,
  type Case,
  MEMBERS,
  onApplication,
  onMembership,
  onPass,
  onRegular,
  OUTSIDERS,
  SIGNED_IN,
  STAFF,
} from "./answers";
import { type CallerKind, CALLERS, makeScene, PLACE, type Scene, VISITOR } from "./scene";

const reason = "Blocked the fire lane";
const unitLabel = "Garden Flat";

const community =
  (more: object = {}) =>
  ({ communityId }: Scene) => ({ communityId, ...more });

type Maker =
  "pendingPass" | "pass" | "usedPass" | "walkIn" | "pendingRegular" | "regular" | "invitation";

/** The ids of a thing that is made afresh for each request. */
const fresh =
  (maker: Maker, more: (scene: Scene) => object = () => ({})) =>
  async (scene: Scene) => ({ ...(await scene[maker]()), ...more(scene) });

const withReason = () => ({ reason });
const draft = (scene: Scene) => scene.draft({ visitors: [VISITOR] });
const application = (scene: Scene) => ({ membershipId: scene.applicationId, unitLabel });
const membership = (scene: Scene) => ({ membershipId: scene.resident.membershipId, unitLabel });

let bans = 0;
const banDraft = ({ communityId }: Scene) => ({
  communityId,
  name: `Viktor Strand ${++bans}`,
  reason,
});

async function bannedVisitor(scene: Scene) {
  const terms = banDraft(scene);
  const { id, visitors } = await scene.makePass({ visitors: [{ name: terms.name }] });
  const ban = await scene.admin.api.addBan(terms);
  return { communityId: scene.communityId, banId: ban.id, passId: id, visitorId: visitors[0]!.id };
}

export const CASES: Record<RouteName, Case> = {
  ...ACCOUNT_CASES,

  listMyMemberships: [SIGNED_IN],
  listTimeZones: [SIGNED_IN],
  createCommunity: [SIGNED_IN, () => PLACE, ALONE],
  updateCommunity: [ADMIN, community({ address: "16 Marina Road" }), ALONE],
  rotateInviteCode: [ADMIN, community()],
  getInvite: [ADMIN, community()],
  joinCommunity: [
    { ...OUTSIDERS, pending: 409 },
    (scene) => ({ inviteCode: scene.community.inviteCode, unitLabel }),
    ALONE,
  ],
  approveMembership: [onApplication("admin"), application, ALONE],
  rejectMembership: [onApplication("admin"), application, ALONE],
  decideMemberships: [
    ADMIN,
    ({ communityId, applicationId }) => ({
      communityId,
      decision: "approved",
      membershipIds: [applicationId],
    }),
    ALONE,
  ],
  changeMembership: [onMembership("admin"), membership, ALONE],
  removeMembership: [onMembership("admin"), membership, ALONE],
  leaveCommunity: [{ ...onMembership("resident"), admin: 404 }, membership, ALONE],
  listMembers: [ADMIN, community({ query: "mendes" })],
  countMembers: [ADMIN, community()],
  searchDirectory: [STAFF, community({ query: "mendes" })],

  previewRoster: [ADMIN, (scene) => scene.roster()],
  importRoster: [ADMIN, (scene) => scene.roster()],
  getRosterProgress: [ADMIN, community()],
  listInvitations: [ADMIN, community()],
  resendInvitation: [
    ADMIN,
    async ({ invitation, server }) => invitation().finally(() => server.clock.advance(HOUR)),
  ],
  withdrawInvitation: [ADMIN, fresh("invitation")],
  readInvitation: [OUTSIDERS, fresh("invitation")],
  acceptInvitation: [OUTSIDERS, fresh("invitation"), ALONE],

  createPass: [MEMBERS, draft],
  createParty: [MEMBERS, draft],
  listPasses: [ADMIN, community({ scope: "community", when: "current" })],
  searchPasses: [ADMIN, community({ scope: "community", when: "current", query: "nwosu" })],
  listPendingPasses: [ADMIN, community()],
  listPastVisitors: [SIGNED_IN],
  getPass: [onPass("resident", "guard", "admin"), fresh("pass")],
  getPassTimeline: [onPass("resident", "guard", "admin"), fresh("usedPass")],
  editPass: [onPass("resident"), fresh("pendingPass", draft)],
  cancelPass: [onPass("resident"), fresh("pass")],
  approvePass: [onPass("admin"), fresh("pendingPass")],
  rejectPass: [onPass("admin"), fresh("pendingPass", withReason)],
  revokePass: [onPass("admin"), fresh("pass", withReason)],

  createRegular: [MEMBERS, (scene) => scene.regularDraft(), ALONE],
  listRegulars: [SIGNED_IN, community()],
  listPendingRegulars: [ADMIN, community()],
  searchRegulars: [ADMIN, community({ query: "blessing" })],
  getRegular: [onRegular("resident", "admin"), fresh("regular")],
  listRegularVisits: [
    onRegular("resident", "admin"),
    fresh("regular", () => ({ month: "2027-03" })),
  ],
  editRegular: [onRegular("resident"), fresh("regular", (scene) => scene.regularDraft()), ALONE],
  pauseRegular: [onRegular("resident"), fresh("regular")],
  resumeRegular: [
    onRegular("resident"),
    async ({ resident, regular }) => ({
      regularId: (await resident.api.pauseRegular(await regular())).id,
    }),
  ],
  recodeRegular: [onRegular("resident"), fresh("regular")],
  endRegular: [onRegular("resident"), fresh("regular")],
  approveRegular: [onRegular("admin"), fresh("pendingRegular")],
  rejectRegular: [onRegular("admin"), fresh("pendingRegular", withReason)],
  revokeRegular: [onRegular("admin"), fresh("regular", withReason)],

  verifyCode: [STAFF, fresh("pass")],
  verifyPass: [STAFF, fresh("pass")],
  checkIn: [onPass("guard", "admin"), fresh("pass")],
  checkInTogether: [onPass("guard", "admin"), fresh("pass")],
  checkOut: [onPass("guard", "admin"), fresh("usedPass")],
  checkOutTogether: [onPass("guard", "admin"), fresh("usedPass")],
  undoCheckIn: [onPass("guard"), fresh("usedPass")],
  searchGate: [STAFF, community({ query: "nwosu" })],
  listInside: [STAFF, community()],
  countAtGate: [STAFF, community()],
  listBans: [STAFF, community()],
  addBan: [ADMIN, banDraft],
  liftBan: [ADMIN, bannedVisitor],
  clearNamesake: [ADMIN, bannedVisitor],

  createWalkIn: [STAFF, (scene) => scene.walkInDraft],
  listWalkIns: [STAFF, community()],
  listMyWalkIns: [SIGNED_IN],
  confirmWalkIn: [onPass("resident"), fresh("walkIn")],
  declineWalkIn: [onPass("resident"), fresh("walkIn")],
  closeWalkIn: [onPass("guard", "admin"), fresh("walkIn")],
  askAnotherHost: [
    onPass("guard", "admin"),
    fresh("walkIn", ({ people }) => ({ hostUserId: people.neighbour.id })),
  ],

  countRequests: [SIGNED_IN],
  getMailChoices: [SIGNED_IN],
  setMailChoices: [SIGNED_IN, (_, { api }) => api.getMailChoices()],
  listNotifications: [SIGNED_IN],
  markRead: [SIGNED_IN, () => ({ ids: [randomUUID()] })],
  markAllRead: [SIGNED_IN],
  registerDevice: [SIGNED_IN, () => ({ platform: "android", token: `push-${randomUUID()}` })],
  postUpdate: [ADMIN, community({ title: "Water works", body: "The mains are off on Friday." })],

  searchRecord: [ADMIN, community({ query: "nwosu" })],
  searchStays: [ADMIN, community({ from: "2027-03-01T00:00:00Z", to: "2027-03-02T00:00:00Z" })],
  listGateWorkers: [ADMIN, community()],
  exportWholeRecord: [ADMIN, community()],
  exportRecord: [ADMIN, community({ query: "nwosu" })],
  verifyRecord: [ADMIN, community()],
  getOverview: [ADMIN, community()],
};

export const ROUTE_NAMES = Object.keys(CASES) as RouteName[];

const sharedScenes = new WeakMap<MailingBackend, Scene>();

/** Sets a route's case up on that server. */
export async function stage(server: MailingBackend, name: RouteName) {
  const [answers, input = () => ({}), alone] = CASES[name];
  const scene = (!alone && sharedScenes.get(server)) || (await makeScene(server));
  if (!alone) sharedScenes.set(server, scene);
  const personOf = (kind: CallerKind) => scene.people[kind === "signedOut" ? "stranger" : kind];
  return {
    answers,
    /** Someone who may call it. */
    caller: personOf(CALLERS.find((kind) => answers[kind] === 200)!),
    personOf,
    inputFor: async (person: Person) => input(scene, person),
  };
}
