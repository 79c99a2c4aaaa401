import { MOST_GUESTS } from "@/domain/parties/party";
import { HOUR } from "@/domain/common/time";
import { FIRST_NAMES, LAST_NAMES } from "@/dev/sample/people";
import { enter, fill, press, type Step, type Tour, type World } from "../tour";

const BOX = "Code, name, unit or plate";

export const verify = (state: keyof World["passes"]): Step[] => [
  fill(BOX, ({ passes }) => passes[state].code!),
  enter,
];

const throwParty: Step = (_page, { resident, admin, jacaranda, server }) => {
  const names = FIRST_NAMES.flatMap((first) => LAST_NAMES.map((last) => `${first} ${last}`));
  const guests = [...names.slice(0, MOST_GUESTS - 1), "Zuleika Quist"];
  return resident.api
    .createParty({
      communityId: jacaranda.id,
      visitType: "guest",
      purpose: "Wedding reception",
      startAt: server.clock.in(0),
      endAt: server.clock.in(6 * HOUR),
      visitors: guests.map((name) => ({ name })),
    })
    .then(({ items }) => admin.api.approvePass({ passId: items.at(-1)!.id, version: 1 }));
};

/** Adds a confirmed, a declined and a banned walk-in to the one that waits. */
const askAboutMore: Step = async (_page, { guard, resident, jacaranda }) => {
  const ask = async (visitorName: string) => {
    const visit = { hostUserId: resident.id, visitorName, purpose: "Delivery" };
    return { passId: (await guard.api.createWalkIn({ communityId: jacaranda.id, ...visit })).id };
  };
  await resident.api.confirmWalkIn(await ask("Samir Haddad"));
  await resident.api.declineWalkIn(await ask("Nina Weiss"));
  await ask("Trevor Blake");
};

export const verdicts: Tour = {
  name: "a guard's verdicts",
  person: ({ guard }) => guard,
  camera: true,
  sights: [
    { name: "console", screen: "Home/gate", at: "/", shows: "Emeka Obi" },
    { name: "valid", steps: verify("valid"), shows: "Valid" },
    { name: "checked in", steps: [press("Check in")], shows: "to undo" },
    { name: "already inside", steps: verify("valid"), shows: "Already inside" },
    { name: "several visitors", steps: verify("partlyInside"), shows: "Check in 2 of 4" },
    { name: "one of them in", steps: [press("Check in Lucía Cruz")], shows: "Check in 1 of 4" },
    { name: "not yet valid", steps: verify("upcoming"), shows: "Not yet valid" },
    { name: "expired", steps: verify("overstayed"), shows: "Expired" },
    { name: "cancelled", steps: verify("cancelled"), shows: "Cancelled" },
    { name: "pending", steps: verify("pending"), shows: "Pending approval" },
    { name: "rejected", steps: verify("rejected"), shows: "Rejected" },
    { name: "a ban", steps: verify("banned"), shows: "Forced the barrier" },
    { name: "unknown", steps: [fill(BOX, "ZZZZ2222"), enter], shows: "Unknown code" },
    {
      name: "a regular",
      steps: [fill(BOX, ({ regular }) => regular.code), enter],
      shows: "Regular: ",
    },
    { name: "search", steps: [fill(BOX, "Cruz")], shows: "Matching passes" },
    { name: "no match", steps: [fill(BOX, "Xyzzy")], shows: "No current pass matches" },
    {
      name: "a party's guest",
      steps: [throwParty, fill(BOX, "Quist"), press(/Zuleika Quist/)],
      shows: "Check in all 20",
    },
    { name: "many walk-ins", steps: [press("Close"), askAboutMore], shows: "1 banned" },
    { name: "one unfolded", steps: [press(/^Trevor Blake Banned/)], shows: "Threatened a guard" },
  ],
};

export const guardDesk: Tour = {
  name: "a guard's other work",
  person: ({ guard }) => guard,
  sights: [
    { name: "no camera", at: "/", shows: "Camera access is off" },
    {
      name: "walk-in",
      screen: "NewWalkIn",
      steps: [press("Walk-in request"), fill("Resident's unit or name", "B-12")],
      shows: /^Mateo Mendes$/,
    },
    {
      name: "inside now",
      screen: "Inside",
      steps: [press("Back"), press(/^Inside now/)],
      shows: "Viktor Petrov",
    },
    {
      name: "roll call",
      steps: [press("Roll call"), press(/^Joy Nwosu/, "checkbox")],
      shows: "1 accounted for",
    },
    {
      name: "bans",
      steps: [press("End roll call"), press("Back"), press("Ban list")],
      shows: "Trevor Blake",
    },
    {
      name: "offline",
      steps: [press("Back"), (page) => page.context().setOffline(true)],
      shows: "Passes can't be verified",
    },
    { name: "not checked", steps: verify("valid"), shows: "No connection – try again" },
  ],
};
