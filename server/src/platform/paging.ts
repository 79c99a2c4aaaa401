import { type SelectQueryBuilder, sql, type StringReference } from "kysely";
import { invalid } from "@/domain/api/refusal";
import type { Page } from "@/domain/api/route";
import { isId } from "@/domain/common/fields";

export const PAGE_SIZE = 50;

/** Where a list ordered by a time and then an id left off. */
export interface Position {
  at: Date;
  id: string;
}

export function readCursor(cursor: string | undefined): Position | null {
  if (!cursor) return null;
  const [at = "", id = ""] = cursor.split("_");
  if (!/^\d{1,14}$/.test(at) || !isId(id)) throw invalid({ cursor: "Not a cursor from this list" });
  return { at: new Date(Number(at)), id };
}

export function writeCursor({ at, id }: Position): string {
  return `${at.getTime()}_${id}`;
}

/** Reads the rows for `pageOf` that follow the cursor, in the order of a time and then an id. */
export function rowsAfter<Tables, From extends keyof Tables, Row>(
  cursor: string | undefined,
  query: SelectQueryBuilder<Tables, From, Row>,
  [time, id]: [StringReference<Tables, From>, StringReference<Tables, From>],
  direction: "asc" | "desc",
) {
  const from = readCursor(cursor);
  const page = query
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(PAGE_SIZE + 1);
  if (!from) return page.execute();
  const position = sql`(${sql.ref(time)}, ${sql.ref(id)})`;
  return page
    .where(position, direction === "asc" ? ">" : "<", sql`(${from.at}, ${from.id})`)
    .execute();
}

/** Makes a page from up to `PAGE_SIZE + 1` rows; the extra one shows that more follow. */
export function pageOf<Row, Item>(
  rows: Row[],
  positionOf: (row: Row) => Position,
  show: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => show(row)),
    nextCursor: last === undefined ? null : writeCursor(positionOf(last)),
  };
}

/** Search tokens find a few rows too many, and a page of only those must not read as "no match". */
export async function matchingPage<Item>(
  cursor: string | undefined,
  matches: (item: Item) => boolean,
  readCandidates: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  const { items, nextCursor } = await readCandidates(cursor);
  const found = items.filter(matches);
  if (found.length === 0 && nextCursor) return matchingPage(nextCursor, matches, readCandidates);
  return { items: found, nextCursor };
}
