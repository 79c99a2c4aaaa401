import { dismiss, fill, passPath, press, type Step, type Tour } from "../tour";

const GUESTS = "1. Ana Cruz\n2. Ben Okoro, +44 7400 123456\n3. Mei Lin\n4. Ana Cruz";

export const residentTabs: Tour = {
  name: "a resident's tabs and forms",
  person: ({ resident }) => resident,
  sights: [
    { name: "passes", screen: "Home/passes", at: "/", shows: "Family get-together" },
    { name: "a delivery", steps: [press("Delivery")], shows: "Expecting a delivery?" },
    { name: "switcher", steps: [dismiss, press(/switch community$/)], shows: "Join or create" },
    {
      name: "requests",
      screen: "Requests/walk-ins",
      steps: [press(/^Jacaranda/, "radio"), press(/^Requests/, "tab")],
      shows: "At the gate of",
    },
    {
      name: "notifications",
      screen: "Notifications",
      steps: [press(/^Notifications/, "tab")],
      shows: "No parking for a lorry",
    },
    { name: "history", screen: "History", steps: [press("History", "tab")], shows: "Invite again" },
    { name: "history by community", steps: [press("Filters")], shows: "All communities" },
    { name: "history by date", steps: [press("Dates", "tab")], shows: "First day" },
    { name: "new pass", screen: "NewPass", at: "/passes/new", shows: "Add visitor" },
    { name: "its communities", steps: [press("Change community")], shows: "2 Lighthouse Quay" },
    {
      name: "its errors",
      steps: [
        dismiss,
        fill("Name of visitor 1", "Ada Obi"),
        press("Phone or plate for visitor 1"),
        press("Add visitor"),
        fill("Name of visitor 2", "Ada Obi"),
      ],
      shows: "This name is already on the pass",
    },
    { name: "discard", steps: [press("Cancel")], shows: "Discard changes?" },
    {
      name: "new party",
      screen: "NewParty",
      steps: [press("Discard"), press("Party")],
      shows: "Paste your guest list",
    },
    {
      name: "its guests",
      steps: [fill("Guest list", GUESTS), press("Read list")],
      shows: "1 to check",
    },
    { name: "one guest", steps: [press(/^Edit guest 2/)], shows: /^Done$/ },
    {
      name: "party passes",
      screen: "Party",
      steps: [dismiss, press("Remove 1 repeated name"), press("Create 1 pass")],
      shows: "Ana Cruz, Ben Okoro, Mei Lin",
    },
  ],
};

export const residentPasses: Tour = {
  name: "a resident's passes and regulars",
  person: ({ resident }) => resident,
  sights: [
    { name: "upcoming", screen: "PassDetail", at: passPath("upcoming"), shows: "Timeline" },
    { name: "as a picture", steps: [press("As picture")], shows: "Share as a picture" },
    { name: "cancel", steps: [dismiss, press("Cancel pass")], shows: "Cancel this pass?" },
    { name: "edit", screen: "EditPass", steps: [dismiss, press("Edit")], shows: "Save changes" },
    { name: "partly inside", at: passPath("partlyInside"), shows: "2 of 4 arrived" },
    { name: "pending", at: passPath("pending"), shows: "once an admin approves it" },
    { name: "rejected", at: passPath("rejected"), shows: "No parking for a lorry" },
    { name: "a walk-in", at: passPath("waitingWalkIn"), shows: "At the gate now" },
    { name: "regulars", screen: "Home/regulars", at: "/?segment=regulars", shows: "Cleaning" },
    { name: "new regular", screen: "NewRegular", steps: [press("New regular")], shows: /^Who$/ },
    {
      name: "a regular",
      screen: "RegularDetail",
      steps: [press("Back"), press(/^Blessing/)],
      shows: "March 2027",
    },
    { name: "new code", steps: [press(/^New code/)], shows: "Make a new code?" },
    { name: "end", steps: [dismiss, press("End regular")], shows: "End this regular?" },
    { name: "their visits", steps: [dismiss, press("Previous month")], shows: "February 2027" },
    { name: "edit regular", screen: "EditRegular", steps: [press(/^Edit/)], shows: "Save changes" },
  ],
};

const REGULARS = (url: URL) => !url.pathname.startsWith("/app") && /regulars/.test(url.pathname);
const neverAnswer: Step = (page) => page.route(REGULARS, () => undefined);
const goOffline: Step = (page) => page.context().setOffline(true);

export const trouble: Tour = {
  name: "loading, failure and no connection",
  person: ({ resident }) => resident,
  sights: [
    { name: "a missing pass", at: ({ admin }) => `/passes/${admin.id}`, shows: "was not found" },
    { name: "loading", at: "/", steps: [neverAnswer, press("Regulars", "tab")], shows: "Loading" },
    {
      name: "no match",
      steps: [press("History", "tab"), fill("Search by visitor name", "Xyzzy")],
      shows: "No match",
    },
    { name: "offline history", steps: [press("Clear"), goOffline], shows: /^Offline$/ },
    {
      name: "offline create",
      steps: [
        press("Home", "tab"),
        press("Passes", "tab"),
        press("Delivery"),
        press("Create pass"),
      ],
      shows: "No connection – try again",
    },
    {
      name: "offline with nothing saved",
      steps: [dismiss, press(/^Profile/), press(/^Settings/), press("Signed-in devices")],
      shows: "This needs a connection",
    },
  ],
};
