import { randomInt } from "node:crypto";
import { invalid, notFound, tooOften } from "@/domain/api/refusal";
import type { InputOf, Page, ResultOf, Route } from "@/domain/api/route";
import { makeCode } from "@/domain/common/codes";
import { later, SECOND } from "@/domain/common/time";
import type { LiveMessage } from "@/domain/inbox/types";
import type { State } from "./state";

export const PUBLIC_URL = "https://gate.example.com";
const PAGE_SIZE = 50;

export interface Context {
  state: State;
  now: Date;
  /** Sends a message down these users' live feeds. */
  tell: (userIds: string[], message: LiveMessage) => void;
}

export interface CallerContext extends Context {
  userId: string;
  signInId: string;
}

/** Nothing rolls back, so a handler asks every rule before it changes anything. */
export type Handlers<Table extends Record<string, Route>> = {
  [Name in keyof Table]: (
    ctx: Table[Name]["access"] extends "anyone" ? Context : CallerContext,
    input: InputOf<Table[Name]>,
  ) => ResultOf<Table[Name]>;
};

/** Ids sort by age, as the server's do. */
export function newId({ state }: Context): string {
  return `00000000-0000-7000-8000-${String(++state.serial).padStart(12, "0")}`;
}

export const newCode = (): string => makeCode((limit) => randomInt(limit));

export function byId<Thing extends { id: string }>(
  things: Thing[],
  id: string,
  kind: string,
): Thing {
  const thing = things.find((candidate) => candidate.id === id);
  if (!thing) throw notFound(kind);
  return thing;
}

/** Those whose fields equal each one that is given. */
export function where<Thing extends object>(things: Thing[], wanted: Partial<Thing>): Thing[] {
  const tests = Object.entries(wanted).filter(([, value]) => value !== undefined);
  return things.filter((thing) =>
    tests.every(([key, value]) => thing[key as keyof Thing] === value),
  );
}

export function sortedBy<Thing>(things: Thing[], keyOf: (thing: Thing) => string): Thing[] {
  return [...things].sort((one, other) => keyOf(one).localeCompare(keyOf(other)));
}

export const onePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export function pageOf<Item>(all: Item[], cursor = ""): Page<Item> {
  if (!/^\d*$/.test(cursor)) throw invalid({ cursor: "Not a cursor from this list" });
  const end = Number(cursor) + PAGE_SIZE;
  return { items: all.slice(Number(cursor), end), nextCursor: end < all.length ? `${end}` : null };
}

interface Limit {
  name: string;
  most: number;
  windowMs: number;
  message: string;
}

/** Refuses someone who has used the limit up. */
export function checkLimit({ state, now }: Context, limit: Limit, who: string): void {
  const counter = state.counters.get(`${limit.name} ${who}`);
  if (counter && counter.expiresAt > now && counter.count >= limit.most) {
    throw tooOften(limit.message, (counter.expiresAt.getTime() - now.getTime()) / SECOND);
  }
}

export function spend(ctx: Context, limit: Limit, who: string): void {
  checkLimit(ctx, limit, who);
  const key = `${limit.name} ${who}`;
  const counter = ctx.state.counters.get(key);
  if (counter && counter.expiresAt > ctx.now) counter.count++;
  else ctx.state.counters.set(key, { count: 1, expiresAt: later(ctx.now, limit.windowMs) });
}
