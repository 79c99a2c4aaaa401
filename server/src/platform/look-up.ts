import DataLoader from "dataloader";
import type { Context } from "./context";
import { type Database, statement } from "./database";

const MOST_AT_ONCE = 32;

/**
 * Makes a read of one row that shares its round trip with the same read by other requests in this
 * turn of the event loop. It runs outside any transaction, and remembers nothing. `types` names its
 * values and gives their SQL types, and `text` refers to one as `asked.name`.
 */
export function sharedLookUp<Row>(
  name: string,
  types: Record<string, string>,
  text: string,
): (ctx: Context, values: unknown[]) => Promise<Row | undefined> {
  const names = Object.keys(types);
  // A subquery hides each array's length, or PostgreSQL would plan afresh for every short one.
  const arrays = Object.values(types).map((type, at) => `(select $${at + 1}::${type}[])`);
  const findAll = statement<Row & { place: number }>(
    name,
    `select place::integer, found.*
     from unnest(${arrays.join()}) with ordinality as asked (${names.join()}, place),
       lateral (${text} limit 1) found`,
  );
  const loaders = new WeakMap<Database, DataLoader<unknown[], Row | undefined>>();

  function loaderOver(database: Database): DataLoader<unknown[], Row | undefined> {
    const loader = new DataLoader(
      async (asked: readonly unknown[][]) => {
        const columns = names.map((_, at) => asked.map((values) => values[at]));
        const riders = asked.length - 1;
        database.riders += riders;
        const rows = await database
          .run(findAll, columns)
          .finally(() => (database.riders -= riders));
        return asked.map((_, at) => rows.find(({ place }) => place === at + 1));
      },
      { cache: false, maxBatchSize: MOST_AT_ONCE, batchScheduleFn: setImmediate },
    );
    loaders.set(database, loader);
    return loader;
  }

  return ({ platform: { database } }, values) =>
    (loaders.get(database) ?? loaderOver(database)).load(values);
}
