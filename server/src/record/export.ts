import { Readable } from "node:stream";
import { stringify } from "csv-stringify/sync";
import { filtersInUse, type RecordFilter, type RecordView } from "@/domain/record/filter";
import {
  closingRow,
  eventTable,
  exportFileName,
  EXPORTS,
  stayTable,
  type Table,
} from "@/domain/record/table";
import { readCommunity } from "@/server/src/communities/records";
import { spend } from "@/server/src/platform/limits";
import type { Download, MemberContext } from "@/server/src/platform/subject";
import { transact } from "@/server/src/platform/transaction";
import { audit } from "./audit";
import { BATCH_ROWS, inTurn } from "./batches";
import { currentHead, writeHead } from "./heads";
import { eventReader, stayReader, type ViewReader } from "./views";

const CSV = { record_delimiter: "windows", quoted_match: /[;\n]/ } as const;

/** Reads the next batch only when the client has taken the last, so memory stays flat. */
async function* csvOf<Line>(
  table: Table<Line>,
  read: ViewReader<Line>,
  head: string,
): AsyncGenerator<string> {
  // Without the byte-order mark, Excel reads the file in the computer's own code page.
  yield stringify([table.header], { ...CSV, bom: true });
  let rows = 0;
  let cursor: string | undefined;
  do {
    const page = await inTurn(read, cursor, BATCH_ROWS);
    rows += page.items.length;
    cursor = page.nextCursor ?? undefined;
    if (page.items.length > 0) yield stringify(page.items.map(table.cells), CSV);
  } while (cursor);
  yield stringify([closingRow(table.header, rows, head)], CSV);
}

/** The export is recorded before a byte leaves, so the head that it carries covers that too. */
export async function exportRecord(
  ctx: MemberContext,
  { view = "events", ...filter }: RecordFilter & { view?: RecordView },
): Promise<Download> {
  const { communityId, userId } = ctx.member;
  await transact(ctx, async (tx) => {
    await spend(tx, EXPORTS, userId);
    const detail = { view, filters: filtersInUse(filter), from: filter.from, to: filter.to };
    audit(tx, { communityId, action: "record_exported", actorId: userId, detail });
  });
  const head = writeHead(ctx.vault, communityId, await currentHead(ctx, communityId));
  const { timeZone } = await readCommunity(ctx, communityId);
  const csv =
    view === "inside"
      ? csvOf(stayTable(timeZone), await stayReader(ctx, filter), head)
      : csvOf(eventTable(timeZone), await eventReader(ctx, filter), head);
  return {
    fileName: exportFileName(view, ctx.now, timeZone),
    content: Readable.from(csv, { objectMode: false }),
  };
}
