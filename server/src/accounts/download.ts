import { Readable } from "node:stream";
import { MY_DATA_FILE } from "@/domain/accounts/profile";
import type { Page } from "@/domain/api/route";
import { HOUR, toInstant } from "@/domain/common/time";
import { listMyMemberships } from "@/server/src/communities/joining";
import { listNotifications } from "@/server/src/inbox/service";
import { listPasses } from "@/server/src/passes/lists";
import { type Limit, spend } from "@/server/src/platform/limits";
import type { CallerContext, Download } from "@/server/src/platform/subject";
import { listSignIns } from "./devices";
import { readUser } from "./users";

type List = (ctx: CallerContext, input: { cursor?: string }) => Promise<Page<unknown>>;

const DOWNLOADS: Limit = {
  name: "data downloads",
  most: 10,
  windowMs: HOUR,
  message: "Too many downloads",
};

/** The same lists that the API gives, so the file shows nothing that its owner may not see. */
const LISTS: Record<string, List> = {
  signIns: listSignIns,
  memberships: listMyMemberships,
  currentPasses: (ctx, page) => listPasses(ctx, { ...page, when: "current", scope: "own" }),
  pastPasses: (ctx, page) => listPasses(ctx, { ...page, when: "past", scope: "own" }),
  notifications: listNotifications,
};

/** Writes a page at a time, and an item a line. */
async function* fileOf(ctx: CallerContext): AsyncGenerator<string> {
  const user = await readUser(ctx, ctx.caller.userId);
  yield `{\n  "exportedAt": "${toInstant(ctx.now)}",\n  "user": ${JSON.stringify(user)}`;
  for (const [name, list] of Object.entries(LISTS)) {
    yield `,\n  "${name}": [`;
    let cursor: string | undefined;
    let count = 0;
    do {
      const { items, nextCursor } = await list(ctx, { cursor });
      yield items.map((item) => `${count++ ? "," : ""}\n    ${JSON.stringify(item)}`).join("");
      cursor = nextCursor ?? undefined;
    } while (cursor);
    yield "\n  ]";
  }
  yield "\n}\n";
}

export async function downloadMyData(ctx: CallerContext): Promise<Download> {
  await spend(ctx, DOWNLOADS, ctx.caller.userId);
  return { fileName: MY_DATA_FILE, content: Readable.from(fileOf(ctx), { objectMode: false }) };
}
