import type { Refusal } from "@/domain/api/refusal";
import type { Hint } from "./bus";
import type { Context } from "./context";
import { type Statement, statement } from "./database";

export interface Transaction extends Context {
  /** Runs a statement without waiting for its reply. If it fails, the transaction does. */
  send: (statement: Statement<unknown>, values?: unknown[]) => void;
  /** Steps to run last, just before the commit. */
  beforeCommit: (() => Promise<void>)[];
  /** What the live feed is told once the commit has succeeded. */
  hints: Hint[];
}

/** Throw this to refuse a request but keep what was written: a counted guess, a recorded refusal. */
export class KeptRefusal extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

const BEGIN = statement("begin", "begin");
const COMMIT = statement("commit", "commit");
const ROLLBACK = statement("rollback", "rollback");

/** Runs `work` in one transaction. Never call it inside another: that could starve the pool. */
export function transact<C extends Context, T>(
  ctx: C,
  work: (tx: C & Transaction) => Promise<T>,
): Promise<T> {
  return ctx.platform.database.reserve(async (connection) => {
    const failures: unknown[] = [];
    const tx: C & Transaction = {
      ...ctx,
      ...connection,
      beforeCommit: [],
      hints: [],
      send: (sent, values) => {
        connection.run(sent, values).catch((error: unknown) => failures.push(error));
      },
    };
    let outcome: T | KeptRefusal;
    try {
      tx.send(BEGIN);
      try {
        outcome = await work(tx);
      } catch (error) {
        if (!(error instanceof KeptRefusal)) throw error;
        outcome = error;
      }
      for (const step of tx.beforeCommit) await step();
      await connection.run(COMMIT);
      // After a failed statement, PostgreSQL answers a commit by rolling back, with no error.
      if (failures.length > 0) throw failures[0];
    } catch (error) {
      await connection.run(ROLLBACK).catch(() => undefined);
      throw failures[0] ?? error;
    }
    ctx.platform.bus.publish(tx.hints);
    if (outcome instanceof KeptRefusal) throw outcome.refusal;
    return outcome;
  });
}
