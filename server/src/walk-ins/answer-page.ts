import formbody from "@fastify/formbody";
import type { FastifyInstance } from "fastify";
import { displayZone, localTime } from "@/domain/common/time";
import type { PassRecord } from "@/domain/passes/types";
import { walkInName } from "@/domain/walk-ins/notices";
import { isWaitingWalkIn, walkInStateAt } from "@/domain/walk-ins/rules";
import { WALK_IN_ANSWERS, type WalkInState } from "@/domain/walk-ins/types";
import { readCommunity } from "@/server/src/communities/records";
import { PRIVATE_HEADERS, sendPage, type WebPage } from "@/server/src/pages/frame";
import { messagePage, type PageStatus, UNKNOWN_LINK } from "@/server/src/pages/message";
import { showOutagesAsPages } from "@/server/src/pages/outage";
import { bannerCard, type Fact, factList } from "@/server/src/pages/parts";
import { lockPass, readPass } from "@/server/src/passes/records";
import { type Context, contextOf, type Platform } from "@/server/src/platform/context";
import { html } from "@/server/src/platform/html";
import { transact } from "@/server/src/platform/transaction";
import { linkedPassId } from "./link";
import { storeAnswer } from "./service";

type ByLink = { Params: { secret: string }; Body: { answer?: unknown } | null | undefined };

const OUTCOMES: Record<Exclude<WalkInState, "waiting">, PageStatus> = {
  confirmed: { tone: "good", label: "Visit confirmed", note: "The gate has been told." },
  declined: { tone: "danger", label: "Visit declined", note: "The gate has been told." },
  unanswered: {
    tone: "quiet",
    label: "Request expired",
    note: "If your visitor is still waiting, the guard can send a new one.",
  },
  closed: { tone: "quiet", label: "Request closed", note: "The gate no longer needs your answer." },
};

/** Once the request is over, the link shows how it ended and nothing of who or where. */
async function pageFor(ctx: Context, pass: PassRecord): Promise<WebPage> {
  const state = walkInStateAt(pass, ctx.now);
  if (state !== "waiting") return messagePage(OUTCOMES[state]);

  const { name } = await readCommunity(ctx, pass.communityId);
  const facts: Fact[] = [
    ["Purpose", pass.purpose],
    ["Vehicle plate", pass.guests[0]?.vehiclePlate ?? ""],
    ["Answer by", `${localTime(pass.endAt, pass.timeZone)} ${displayZone(pass.timeZone)}`],
  ];
  const content = html`${factList(facts.filter(([, value]) => value))}
    <form method="post" class="actions">
      <button class="button refuse" name="answer" value="decline">Decline</button>
      <button class="button good" name="answer" value="confirm">Confirm</button>
    </form>`;
  return {
    title: "Walk-in request",
    body: bannerCard(`${walkInName(pass)} is at the gate`, name, content),
  };
}

/** Mail scanners open links, so only the form's POST answers. */
export async function mountAnswerPage(app: FastifyInstance, platform: Platform): Promise<void> {
  await app.register(formbody);
  showOutagesAsPages(app);

  app.get<ByLink>("/w/:secret", async ({ params }, reply) => {
    const ctx = contextOf(platform);
    const passId = linkedPassId(ctx.vault, params.secret);
    return sendPage(reply, passId ? await pageFor(ctx, await readPass(ctx, passId)) : UNKNOWN_LINK);
  });

  app.post<ByLink>("/w/:secret", async ({ params, body }, reply) => {
    const passId = linkedPassId(platform.vault, params.secret);
    if (!passId) return sendPage(reply, UNKNOWN_LINK);
    const answer = WALK_IN_ANSWERS.find((known) => known === body?.answer);
    await transact(contextOf(platform), async (tx) => {
      const pass = await lockPass(tx, passId);
      if (!answer || !isWaitingWalkIn(pass, tx.now)) return;
      await storeAnswer(tx, pass, { userId: pass.hostUserId, answer, via: "link" });
    });
    return reply.headers(PRIVATE_HEADERS).redirect(params.secret, 303);
  });
}
