import { HOUR } from "@/domain/common/time";
import { signUp } from "@/test/support/estate";
import { dismiss, fill, inJacaranda, passPath, press, type Tour, type World } from "../tour";
import { verify } from "./guard";

const CELLS = "Unit,Name,E-mail\nF-01,Ife Bankole,ife@example.com\nF-02,Tom Reed,tom@example";
const preview = [fill("Pasted cells", CELLS), press("Preview")];

async function withPendingRegular({ resident, jacaranda }: World): Promise<string> {
  await resident.api.createRegular({
    communityId: jacaranda.id,
    visitType: "employee",
    purpose: "School run",
    visitor: { name: "Sunday Akpan" },
    days: [1, 3, 5],
    from: "07:00",
    to: "09:00",
    until: "2027-07-01",
  });
  return "/requests?segment=regulars";
}

async function passOfNamesake({ resident, jacaranda, server }: World): Promise<string> {
  const { id } = await resident.api.createPass({
    communityId: jacaranda.id,
    visitType: "guest",
    purpose: "Chess evening",
    startAt: server.clock.in(HOUR),
    endAt: server.clock.in(3 * HOUR),
    visitors: [{ name: "Trevor Blake" }],
  });
  return `/passes/${id}`;
}

async function withUnlikeName({ mailbox, server }: World): Promise<string> {
  const { text } = await mailbox.waitForMail("beatriz@example.com", /invitation#/);
  const other = await signUp(server, "Tom Reed");
  await other.api.acceptInvitation({ secret: /invitation#(\S+)/.exec(text)![1]! });
  return "/requests?segment=members";
}

export const decisions: Tour = {
  name: "an admin's decisions",
  person: ({ admin }) => admin,
  sights: [
    { name: "overview", screen: "Home/overview", at: "/", shows: "Arrivals by hour" },
    {
      name: "passes",
      screen: "Requests/passes",
      steps: [press(/^Pending approvals/)],
      shows: "Birthday party",
    },
    { name: "reject a pass", steps: [press("Reject")], shows: "Reject this pass?" },
    {
      name: "members",
      screen: "Requests/members",
      steps: [dismiss, press(/^Members/, "tab")],
      shows: "Farida Karimi",
    },
    { name: "approve a member", steps: [press("Approve")], shows: "Makes passes for" },
    {
      name: "approve several",
      steps: [dismiss, press("Select all", "checkbox"), press("Approve 2")],
      shows: "Approve 2 requests?",
    },
    { name: "history", steps: [dismiss, press("History", "tab")], shows: "Everyone's past passes" },
    { name: "notifications", steps: [press(/^Notifications/, "tab")], shows: "Mark all read" },
    { name: "update", screen: "PostUpdate", steps: [press(/^Post/)], shows: "To everyone in" },
    { name: "regulars", screen: "Requests/regulars", at: withPendingRegular, shows: "School run" },
    { name: "reject a regular", steps: [press("Reject")], shows: "Reject this regular?" },
    {
      name: "an unlike name",
      at: withUnlikeName,
      steps: [press("Select all", "checkbox"), press("Approve 3")],
      shows: "1 person has a name unlike the roster's",
    },
    { name: "a pending pass", at: passOfNamesake, shows: "Threatened a guard" },
    { name: "a namesake", steps: [press("Not the same person")], shows: "Clear Trevor Blake?" },
    { name: "revoke", at: passPath("valid"), steps: [press("Revoke")], shows: "Revoke this pass?" },
  ],
};

export const management: Tour = {
  name: "an admin's community",
  person: ({ admin }) => admin,
  sights: [
    { name: "community", screen: "Community", at: inJacaranda(""), shows: "Requests to join" },
    { name: "new code", steps: [press("Replace code")], shows: "Replace the invite code?" },
    { name: "settings", steps: [dismiss, press("Settings", "tab")], shows: "Allow re-entry" },
    { name: "members", screen: "Members", at: inJacaranda("/members"), shows: "@example.com" },
    {
      name: "a member",
      steps: [fill("Search members", "Tunde"), press(/^Tunde/)],
      shows: "Profile address",
    },
    { name: "remove", steps: [press("Remove member")], shows: "Remove Tunde Adeyemi?" },
    {
      name: "current passes",
      screen: "CommunityPasses",
      at: inJacaranda("/passes"),
      shows: "Flower delivery",
    },
    {
      name: "no such pass",
      steps: [fill("Visitor, host, unit or plate", "Xyzzy")],
      shows: "No match",
    },
    {
      name: "current regulars",
      screen: "CommunityRegulars",
      at: inJacaranda("/regulars"),
      shows: "Piano lessons",
    },
    { name: "a regular", steps: [press(/^Blessing Okon/)], shows: "Revoke" },
    { name: "bans", screen: "Bans", at: inJacaranda("/bans"), shows: "Trevor Blake" },
    { name: "lift", steps: [press(/^Lift the ban/)], shows: "Lift this ban?" },
    { name: "new ban", screen: "NewBan", steps: [dismiss, press("New ban")], shows: "Who to stop" },
    { name: "roster", screen: "Roster", at: inJacaranda("/roster"), shows: "Resend" },
    { name: "withdraw", steps: [press("Withdraw")], shows: "Its link stops working" },
    {
      name: "import",
      screen: "RosterImport",
      steps: [dismiss, press("Import roster")],
      shows: "From a file",
    },
    { name: "preview", steps: preview, shows: "2 rows read" },
    { name: "send", steps: [press("Invite 1 person")], shows: "Invite 1 person?" },
    { name: "record", screen: "SecurityRecord", at: inJacaranda("/record"), shows: /No\. \d+/ },
    { name: "by time", steps: [press("Filters")], shows: "Usual periods" },
    { name: "by unit", steps: [press("Unit", "tab")], shows: "The whole label" },
    { name: "by guard", steps: [press("Guard", "tab")], shows: "Anyone" },
    { name: "by kind", steps: [press("Kind", "tab")], shows: /^Refusals?$/ },
    { name: "stays", steps: [dismiss, press("Who was inside", "tab")], shows: /^In at/ },
    {
      name: "verify",
      steps: [press("Verify record"), press("Verify")],
      shows: "The record is intact",
    },
  ],
};

const fromHome = (name: string) => [press("Back"), press(name)];

export const firstDay: Tour = {
  name: "an admin's first day",
  async person({ server }) {
    const founder = await signUp(server, "Nkechi Obi");
    await founder.api.createCommunity({
      name: "Palm Grove",
      address: "3 Ring Road, Ibadan",
      timeZone: "Africa/Lagos",
    });
    return founder;
  },
  sights: [
    { name: "overview", at: "/", shows: "Bring in your residents" },
    { name: "invite code", steps: [press(/^Share the invite code/)], shows: "Print poster" },
    { name: "no guards", steps: [press("Guards: 0")], shows: "No guards yet" },
    {
      name: "no passes",
      steps: [press("Show invite code"), ...fromHome("Current passes")],
      shows: "No current passes",
    },
    { name: "no regulars", steps: fromHome("Current regulars"), shows: "No regulars" },
    { name: "no roster", steps: fromHome("Roster"), shows: "No roster yet" },
    { name: "record", steps: fromHome("Security record"), shows: "Community created" },
    { name: "no requests", steps: fromHome("Pending approvals: 0"), shows: "approved at once" },
    { name: "nobody asks", steps: [press("Members", "tab")], shows: "No requests to join" },
  ],
};

export const desk: Tour = {
  name: "an admin's wide screen",
  person: ({ admin }) => admin,
  desk: true,
  sights: [
    { name: "overview", at: "/", shows: "Arrivals by hour" },
    { name: "record", steps: [press("Security record")], shows: /No\. \d+/ },
    { name: "a sheet", steps: [press("Filters")], shows: "Usual periods" },
    { name: "roster", steps: [dismiss, press("Back"), press("Roster")], shows: "Resend" },
    { name: "preview", steps: [press("Import roster"), ...preview], shows: "2 rows read" },
    { name: "console", at: "/?segment=gate", shows: "Flower delivery" },
    { name: "verdict", steps: verify("partlyInside"), shows: "Check in 2 of 4" },
  ],
};
