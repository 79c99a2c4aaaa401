import { type RawBuilder, sql } from "kysely";
import type { Context } from "@/server/src/platform/context";
import { sealPrefix } from "@/server/src/platform/vault";

export interface SealedColumn {
  table: string;
  column: string;
}

/** A few hundred rows, so that each batch holds its locks for milliseconds. */
const PAGES_PER_BATCH = 16;

/** Read from the catalogue, so that a table added later is never missed. */
export async function sealedColumns({ db }: Context): Promise<SealedColumn[]> {
  const { rows } = await sql<SealedColumn>`
    select table_name as table, column_name as column
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE'
      and data_type = 'bytea' and column_name ~ '^sealed(_|$)'
    order by 1, 2`.execute(db);
  return rows;
}

function underOldKey({ settings }: Context, column: string): RawBuilder<boolean> {
  const prefix = sealPrefix(settings.dataKeys[0].id);
  return sql`substr(${sql.id(column)}, 1, ${prefix.length}) <> ${prefix}`;
}

async function resealPages(
  ctx: Context,
  { table, column }: SealedColumn,
  firstPage: number,
): Promise<number> {
  const { db, vault } = ctx;
  const { rows } = await sql<{ place: string; sealed: Buffer }>`
    select ctid as place, ${sql.id(column)} as sealed from ${sql.id(table)}
    where ctid >= ${`(${firstPage},0)`}::tid and ctid < ${`(${firstPage + PAGES_PER_BATCH},0)`}::tid
      and ${underOldKey(ctx, column)}`.execute(db);
  if (rows.length === 0) return 0;

  const places = rows.map(({ place }) => place);
  const before = rows.map(({ sealed }) => sealed);
  const after = before.map((sealed) => vault.seal(vault.open(sealed)));
  // A row that has changed since the read, or that a request has locked, is left for the next round.
  const { numAffectedRows } = await sql`
    update ${sql.id(table)} as target set ${sql.id(column)} = batch.after
    from unnest(${places}::tid[], ${before}::bytea[], ${after}::bytea[])
      as batch (place, before, after)
    where target.ctid = batch.place and ${sql.id("target", column)} = batch.before
      and target.ctid = any(array(
        select ctid from ${sql.id(table)} where ctid = any(${places}::tid[])
        for no key update skip locked))`.execute(db);
  return Number(numAffectedRows);
}

/** Goes once through a column, in the order in which it is stored. Gives how many values it moved. */
export async function resealColumn(ctx: Context, sealed: SealedColumn): Promise<number> {
  const { rows } = await sql<{ pages: number }>`
    select (pg_relation_size(quote_ident(${sealed.table})::regclass)
      / current_setting('block_size')::integer)::integer as pages`.execute(ctx.db);
  let moved = 0;
  for (let page = 0; page < (rows[0]?.pages ?? 0); page += PAGES_PER_BATCH) {
    moved += await resealPages(ctx, sealed, page);
  }
  return moved;
}

/** One statement looks at every column, so a value that moves between tables is seen in one. */
export async function columnsUnderOldKeys(ctx: Context): Promise<SealedColumn[]> {
  const looks = (await sealedColumns(ctx)).map(
    ({ table, column }) => sql`
      select ${table}::text as table, ${column}::text as column
      where exists (select from ${sql.id(table)} where ${underOldKey(ctx, column)})`,
  );
  const { rows } = await sql<SealedColumn>`${sql.join(looks, sql` union all `)}`.execute(ctx.db);
  return rows;
}
