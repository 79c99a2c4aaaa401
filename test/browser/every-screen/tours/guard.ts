import { enter, fill, press, type Step, type Tour, type World } from "../tour";

const BOX = "Code, name, unit or plate";

export const verify = (state: keyof World["passes"]): Step[] => [
  fill(BOX, ({ passes }) => passes[state].code!),
  enter,
];

export const verdicts: Tour = {
  name: "a guard's verdicts",
  person: ({ guard }) => guard,
  camera: true,
  sights: [
    { name: "console", screen: "Home/gate", at: "/", shows: "Flower delivery" },
    { name: "valid", steps: verify("valid"), shows: "Valid" },
    { name: "checked in", steps: [press("Check in")], shows: "to undo" },
    { name: "already inside", steps: verify("valid"), shows: "Already inside" },
    { name: "several visitors", steps: verify("partlyInside"), shows: "Check in 2 of 4" },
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
    { name: "roll call", steps: [press("Roll call")], shows: "0 accounted for" },
    { name: "bans", steps: [press("Back"), press("Ban list")], shows: "Trevor Blake" },
    {
      name: "offline",
      steps: [press("Back"), (page) => page.context().setOffline(true)],
      shows: "Passes can't be verified",
    },
    { name: "not checked", steps: verify("valid"), shows: "No connection – try again" },
  ],
};
