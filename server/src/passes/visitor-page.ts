import type { FastifyInstance } from "fastify";
import { displayZone, formatInZone } from "@/domain/common/time";
import type { PassRecord, Verdict } from "@/domain/passes/types";
import { isOpen, statusAt, VERDICT_LABELS, verdictAt } from "@/domain/passes/verdict";
import type { SealedCommunity } from "@/server/src/communities/access";
import { PRIVATE_HEADERS, sendPage, type WebPage } from "@/server/src/pages/frame";
import { messagePage, type PageStatus, UNKNOWN_LINK } from "@/server/src/pages/message";
import { showOutagesAsPages } from "@/server/src/pages/outage";
import { ticketPage } from "@/server/src/pages/ticket";
import { type Context, contextOf, type Platform } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import { calendarFile } from "./calendar";
import { PASS_COLUMNS, PASS_TABLES, passReader, type PassRow } from "./records";
import { linkHash } from "./store";

interface Visit {
  pass: PassRecord;
  place: SealedCommunity;
}

type ByLink = { Params: { secret: string } };

const FIND_BY_LINK = statement<PassRow & { community: Buffer }>(
  "find-pass-by-link",
  `select ${PASS_COLUMNS}, c.sealed as community from ${PASS_TABLES} where p.link_hash = $1`,
);

const ASK_AGAIN = "Ask your host for a new one.";
export const PAGE_STATUSES: Record<Exclude<Verdict, "unknown_code">, Omit<PageStatus, "label">> = {
  valid: { tone: "good", note: "Show this at the gate." },
  not_yet_valid: { tone: "warn", note: "Show this at the gate when your visit starts." },
  pending_approval: { tone: "warn", note: "It works once the community has approved it." },
  expired: { tone: "quiet", note: `This pass has expired. ${ASK_AGAIN}` },
  cancelled: { tone: "quiet", note: `This pass was cancelled. ${ASK_AGAIN}` },
  rejected: { tone: "danger", note: `This pass was not approved. ${ASK_AGAIN}` },
};

async function findVisit(ctx: Context, secret: string): Promise<Visit | undefined> {
  const [row] = await ctx.run(FIND_BY_LINK, [linkHash(ctx.vault, secret)]);
  return row && { pass: passReader(ctx)(row), place: ctx.vault.open(row.community) };
}

async function visitPage({ pass, place }: Visit, secret: string, now: Date): Promise<WebPage> {
  const verdict = verdictAt(pass, now);
  const status = { ...PAGE_STATUSES[verdict], label: VERDICT_LABELS[verdict] };
  if (!isOpen(statusAt(pass, now))) return messagePage(status);
  const time = (at: string): string => formatInZone(at, pass.timeZone, "EEE dd MMM yyyy, HH:mm");
  return ticketPage({
    place,
    status,
    code: pass.code,
    facts: [
      ["From", time(pass.startAt)],
      ["Until", time(pass.endAt)],
      ["Time zone", displayZone(pass.timeZone)],
    ],
    calendarLink: `${secret}/visit.ics`,
  });
}

/** What a pass's link opens, with no app and no sign-in. */
export function mountVisitorPage(app: FastifyInstance, platform: Platform): void {
  showOutagesAsPages(app);
  app.get<ByLink>("/v/:secret", async ({ params: { secret } }, reply) => {
    const ctx = contextOf(platform);
    const visit = await findVisit(ctx, secret);
    return sendPage(reply, visit ? await visitPage(visit, secret, ctx.now) : UNKNOWN_LINK);
  });

  app.get<ByLink>("/v/:secret/visit.ics", async ({ params: { secret } }, reply) => {
    const ctx = contextOf(platform);
    const visit = await findVisit(ctx, secret);
    if (!visit) return sendPage(reply, UNKNOWN_LINK);
    if (!isOpen(statusAt(visit.pass, ctx.now))) {
      return sendPage(reply, { ...(await visitPage(visit, secret, ctx.now)), statusCode: 410 });
    }
    return reply
      .headers(PRIVATE_HEADERS)
      .header("content-disposition", 'attachment; filename="visit.ics"')
      .type("text/calendar; charset=utf-8")
      .send(calendarFile(visit.pass, visit.place));
  });
}
