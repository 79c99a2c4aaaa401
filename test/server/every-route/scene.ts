import { DAY, MINUTE } from "@/domain/common/time";
import { type MailingBackend, newEmail, sentTo } from "@/test/server/accounts/support";
import { makeEstate, signUp } from "@/test/support/estate";

export const CALLERS = [
  "signedOut",
  "stranger",
  "pending",
  "resident",
  "neighbour",
  "guard",
  "admin",
  "removed",
  "otherAdmin",
] as const;

export type CallerKind = (typeof CALLERS)[number];

export const VISITOR = {
  name: "Ifeoma Nwosu",
  phone: "+2348021234567",
  vehiclePlate: "KJA 482 XY",
};
export const PLACE = {
  name: "Baobab Gardens",
  address: "2 Kloof Street",
  timeZone: "Africa/Lagos",
};

/** An estate that requires approval, each kind of caller, and makers of the resident's things. */
export async function makeScene(server: MailingBackend) {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const { admin, guard, resident, communityId } = estate;
  // One at a time, so that the record and the inboxes are in the same order on every run.
  const stranger = await signUp(server, "Stefan Kowalski");
  const pending = await signUp(server, "Priya Raghavan");
  const otherAdmin = await signUp(server, "Oluchi Anyanwu");
  const neighbour = await estate.addMember("Nadia Haddad", "resident", "B-12");
  const removed = await estate.addMember("Rupert Greaves", "admin");
  const application = await pending.api.joinCommunity({ inviteCode: estate.community.inviteCode });
  await admin.api.removeMembership({ membershipId: removed.membershipId });
  await otherAdmin.api.createCommunity(PLACE);
  // Sign-up has just mailed everyone a code.
  server.clock.advance(MINUTE);

  async function pendingPass() {
    const { id, version, code, visitors } = await estate.makePass({ visitors: [VISITOR] });
    const visitorId = visitors[0]!.id;
    return { communityId, passId: id, version, code, visitorId, visitorIds: [visitorId] };
  }

  async function pass() {
    const made = await pendingPass();
    await admin.api.approvePass(made);
    return made;
  }

  async function usedPass() {
    const made = await pass();
    await guard.api.checkIn(made);
    return made;
  }

  const walkInDraft = {
    communityId,
    hostUserId: resident.id,
    visitorName: "Tunde Bakare",
    purpose: "Parcel delivery",
    vehiclePlate: "LND 915 QR",
  };
  const walkIn = async () => ({ passId: (await guard.api.createWalkIn(walkInDraft)).id });

  const regularDraft = () => ({
    communityId,
    visitType: "employee" as const,
    purpose: "House cleaning",
    visitor: VISITOR,
    days: [1, 2, 3, 4, 5, 6, 7],
    from: "00:00",
    to: "23:59",
    until: server.clock.in(30 * DAY).slice(0, 10),
  });

  async function pendingRegular() {
    const { id, version } = await resident.api.createRegular(regularDraft());
    return { regularId: id, version };
  }

  async function regular() {
    const made = await pendingRegular();
    await admin.api.approveRegular(made);
    return made;
  }

  function roster(email = newEmail()) {
    const text = `Unit,Name,E-mail\nVilla ${email.replace(/\D/g, "")},Ingrid Solberg,${email}\n`;
    return { communityId, file: { type: "text/csv", bytes: Buffer.from(text) } };
  }

  async function invitation() {
    const email = newEmail();
    await admin.api.importRoster(roster(email));
    const [mail] = await sentTo(server, email);
    const { items } = await admin.api.listInvitations({ communityId });
    const invitationId = items.find((item) => item.email === email)!.id;
    return { communityId, invitationId, secret: /#([\w-]+)/.exec(mail!)![1]! };
  }

  return {
    ...estate,
    server,
    people: { stranger, pending, resident, neighbour, guard, admin, removed, otherAdmin },
    applicationId: application.id,
    pendingPass,
    pass,
    usedPass,
    walkInDraft,
    walkIn,
    regularDraft,
    pendingRegular,
    regular,
    roster,
    invitation,
  };
}

export type Scene = Awaited<ReturnType<typeof makeScene>>;
