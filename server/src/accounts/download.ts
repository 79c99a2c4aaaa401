import { Readable } from "node:stream";
import { DOWNLOADS, MY_DATA_FILE } from "@/domain/accounts/profile";
import type { Page } from "@/domain/api/route";
import { toInstant } from "@/domain/common/time";
import { listMyMemberships } from "@/server/src/communities/joining";
import { listNotifications } from "@/server/src/inbox/service";
import { listPasses } from "@/server/src/passes/lists";
import { spend } from "@/server/src/platform/limits";
import type { CallerContext, Download } from "@/server/src/platform/subject";
import { listRegulars } from "@/server/src/regulars/lists";
import { getMailChoices } from "@/server/src/requests/choices";
import { listSignIns } from "./devices";
import { readUser } from "./users";

type List = (ctx: CallerContext, input: { cursor?: string }) => Promise<Page<unknown>>;

async function* pagesOf(ctx: CallerContext, list: List): AsyncGenerator<unknown[]> {
  let cursor: string | undefined;
  do {
    const page = await list(ctx, { cursor });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** The same lists that the API gives, so the file shows nothing that its owner may not see. */
async function listsOf(ctx: CallerContext): Promise<Record<string, List[]>> {
  const { items: memberships } = await listMyMemberships(ctx);
  return {
    signIns: [listSignIns],
    memberships: [listMyMemberships],
    passes: (["current", "past"] as const).map(
      (when) => (_, page) => listPasses(ctx, { ...page, when, scope: "own" }),
    ),
    regulars: memberships.map(
      ({ communityId }) =>
        (_, page) =>
          listRegulars(ctx, { ...page, communityId }),
    ),
    notifications: [listNotifications],
  };
}

/** Writes a page at a time, and an item a line. */
async function* fileOf(ctx: CallerContext): AsyncGenerator<string> {
  const user = JSON.stringify(await readUser(ctx, ctx.caller.userId));
  const mailChoices = JSON.stringify(await getMailChoices(ctx));
  yield `{\n  "exportedAt": "${toInstant(ctx.now)}",\n  "user": ${user}`;
  yield `,\n  "mailChoices": ${mailChoices}`;
  for (const [name, lists] of Object.entries(await listsOf(ctx))) {
    yield `,\n  "${name}": [`;
    let count = 0;
    for (const list of lists) {
      for await (const items of pagesOf(ctx, list)) {
        yield items.map((item) => `${count++ ? "," : ""}\n    ${JSON.stringify(item)}`).join("");
      }
    }
    yield "\n  ]";
  }
  yield "\n}\n";
}

export async function downloadMyData(ctx: CallerContext): Promise<Download> {
  await spend(ctx, DOWNLOADS, ctx.caller.userId);
  return { fileName: MY_DATA_FILE, content: Readable.from(fileOf(ctx), { objectMode: false }) };
}
