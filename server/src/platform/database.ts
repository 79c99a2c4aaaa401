import { Kysely, PostgresDialect, type PostgresPool } from "kysely";
import pg from "pg";
import type { Tables } from "./tables";

/** Long, since a new connection must prepare its statements again. */
const IDLE_MS = 300_000;

/** SQL that each connection prepares once. For the few statements on a hot path. */
export interface Statement<Row> {
  name: string;
  text: string;
  /** Carries the row's type. It is never set. */
  row?: Row;
}

export function statement<Row = never>(name: string, text: string): Statement<Row> {
  // For each query, pg copies the own properties of what it is given, slowly, and keeps the rest.
  return Object.create({ name, text }) as Statement<Row>;
}

/** Bytes as PostgreSQL reads them from a JSON parameter. */
export function byteaInJson(bytes: Buffer): string {
  return `\\x${bytes.toString("hex")}`;
}

/** The pool, or one connection taken from it. */
export interface Connection {
  db: Kysely<Tables>;
  run: <Row>(statement: Statement<Row>, values?: unknown[]) => Promise<Row[]>;
}

export interface Database extends Connection {
  pool: pg.Pool;
  /** Requests that wait on a look-up that they share with another, unseen by the pool. */
  riders: number;
  /** Lends one connection to `work`. Statements sent to it without waiting run in order. */
  reserve: <T>(work: (connection: Connection) => Promise<T>) => Promise<T>;
  close: () => Promise<void>;
}

function connectionOver(target: pg.Pool | pg.PoolClient): Connection {
  const client = { query: target.query.bind(target), release: () => undefined };
  const pool: PostgresPool = {
    connect: () => Promise.resolve(client),
    end: () => Promise.resolve(),
  };
  return {
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    run: async <Row>(sent: Statement<Row>, values: unknown[] = []) =>
      (await target.query(sent, values)).rows as Row[],
  };
}

export function openPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ keepAlive: true, connectionTimeoutMillis: 5000, ...config });
  // A lost connection fails the query that uses it. Unheard, its event would end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return pool;
}

export function openDatabase(config: pg.PoolConfig): Database {
  const pool = openPool({ ...config, pipeline: true, idleTimeoutMillis: IDLE_MS });
  const connections = new WeakMap<pg.PoolClient, Connection>();
  return {
    ...connectionOver(pool),
    pool,
    riders: 0,
    async reserve(work) {
      const client = await pool.connect();
      const connection = connections.get(client) ?? connectionOver(client);
      connections.set(client, connection);
      try {
        return await work(connection);
      } finally {
        client.release();
      }
    },
    close: () => pool.end(),
  };
}
