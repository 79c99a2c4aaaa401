import { duringOutage } from "@/test/support/operations/outage";
import { press, type Step, type Tour, type World } from "../tour";

const linkOf = (state: keyof World["passes"]) => (world: World) => world.passes[state].link!;

const walkInLink = async ({ mailbox, resident }: World) =>
  /http\S+/.exec((await mailbox.waitForMail(resident.email, /Emeka Obi[^]*\/w\//)).text)![0];

const showPoster: Step = async (page, { admin, jacaranda }) =>
  page.setContent((await admin.api.getInvite({ communityId: jacaranda.id })).posterHtml);

const showOutage: Step = async (page, { server, passes }) => {
  const [reply] = await duringOutage(server, [{ url: passes.valid.link }]);
  await page.setContent(reply!.body);
};

export const serverPages: Tour = {
  name: "the server's pages",
  person: null,
  sights: [
    { name: "a valid pass", at: linkOf("partlyInside"), shows: "Jacaranda Court" },
    { name: "an upcoming pass", at: linkOf("upcoming"), shows: "Jacaranda Court" },
    { name: "a pending pass", at: linkOf("pending"), shows: "Jacaranda Court" },
    { name: "a cancelled pass", at: linkOf("cancelled"), shows: "Cancelled" },
    { name: "a regular", at: ({ regular }) => regular.link, shows: "Jacaranda Court" },
    { name: "a walk-in", at: walkInLink, shows: "Emeka Obi is at the gate" },
    { name: "its answer", steps: [press("Confirm")], shows: "Visit confirmed" },
    { name: "a broken link", at: ({ server }) => `${server.url}/w/cut`, shows: "Link not found" },
    { name: "an outage", at: "about:blank", steps: [showOutage], shows: "Not available right now" },
    { name: "the poster", at: "about:blank", steps: [showPoster], shows: "Jacaranda Court" },
  ],
};
