import type { FastifyInstance } from "fastify";
import { displayZone, formatDay } from "@/domain/common/time";
import { isOpen, VERDICT_LABELS, verdictAt } from "@/domain/passes/verdict";
import { standingOf } from "@/domain/regulars/day-pass";
import { displayDays, displayHours } from "@/domain/regulars/schedule";
import { readCommunity } from "@/server/src/communities/records";
import { sendPage, type WebPage } from "@/server/src/pages/frame";
import { messagePage, type PageStatus, UNKNOWN_LINK } from "@/server/src/pages/message";
import { showOutagesAsPages } from "@/server/src/pages/outage";
import { ticketPage } from "@/server/src/pages/ticket";
import { linkHash } from "@/server/src/passes/store";
import { PAGE_STATUSES } from "@/server/src/passes/visitor-page";
import { type Context, contextOf, type Platform } from "@/server/src/platform/context";
import { openRegular, selectRegulars } from "./records";

// The page gets printed, so a running regular's status doesn't depend on the hour.
const RUNNING: PageStatus = {
  tone: "good",
  label: "Regular pass",
  note: "Show this at the gate on these days, within these hours.",
};
const PAUSED: PageStatus = {
  tone: "warn",
  label: "Paused",
  note: "Your host has paused this pass. Keep it: it works again when they resume it.",
};

async function regularPage(ctx: Context, secret: string): Promise<WebPage> {
  const row = await selectRegulars(ctx)
    .where("r.link_hash", "=", linkHash(ctx.vault, secret))
    .executeTakeFirst();
  if (!row) return UNKNOWN_LINK;
  const regular = openRegular(ctx, row);
  const verdict = verdictAt(standingOf(regular, ctx.now), ctx.now);
  const status = { ...PAGE_STATUSES[verdict], label: VERDICT_LABELS[verdict] };
  if (!isOpen(regular.status)) return messagePage(status);
  if (regular.paused) return messagePage(PAUSED);
  return ticketPage({
    place: await readCommunity(ctx, regular.communityId),
    status: regular.status === "approved" ? RUNNING : status,
    code: regular.code,
    facts: [
      ["Days", displayDays(regular.days)],
      ["Hours", displayHours(regular)],
      ["Until", formatDay(regular.until)],
      ["Time zone", displayZone(regular.timeZone)],
    ],
  });
}

/** What a regular's link opens, with no app and no sign-in. */
export function mountRegularPage(app: FastifyInstance, platform: Platform): void {
  showOutagesAsPages(app);
  app.get<{ Params: { secret: string } }>("/r/:secret", async ({ params }, reply) =>
    sendPage(reply, await regularPage(contextOf(platform), params.secret)),
  );
}
