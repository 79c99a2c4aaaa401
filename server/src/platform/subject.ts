import type { Readable } from "node:stream";
import type { FastifyInstance } from "fastify";
import type { CommunityAccess, InputOf, ResultOf, Route } from "@/domain/api/route";
import type { Role } from "@/domain/communities/types";
import type { Context, Platform } from "./context";
import type { Job } from "./jobs";
import type { Transaction } from "./transaction";

export interface Caller {
  userId: string;
  signInId: string;
  sealedName: Buffer | null;
}

/** The caller's approved place in the community that the route names. Also a pass's `Viewer`. */
export interface Member {
  userId: string;
  communityId: string;
  role: Role;
}

export interface RequestContext extends Context {
  client: { address: string; userAgent: string };
}

export type CallerContext = RequestContext & { caller: Caller };
export type CallerTransaction = CallerContext & Transaction;
export type MemberContext = CallerContext & { member: Member };
export type MemberTransaction = MemberContext & Transaction;

/** A signed-in write's handler runs inside its transaction. Any other may open one itself. */
type ContextFor<R extends Route> = R["access"] extends "anyone"
  ? RequestContext
  : (R["access"] extends CommunityAccess ? MemberContext : CallerContext) &
      (R extends { method: "GET" } | { readOnly: true } | { path: `/auth/${string}` }
        ? unknown
        : Transaction);

export interface Download {
  fileName: string;
  content: Readable | string;
}

export type Handlers<Table extends Record<string, Route>> = {
  [Name in keyof Table]: (
    ctx: ContextFor<Table[Name]>,
    input: InputOf<Table[Name]>,
  ) => Promise<Table[Name] extends { download: string } ? Download : ResultOf<Table[Name]>>;
};

export interface OperatorCommand {
  name: string;
  /** Its arguments, such as "<community id> <e-mail>". */
  usage: string;
  summary: string;
  /** Throws `StartupError` for a fault that the operator should read. */
  run: (ctx: Context, words: string[], print: (line: string) => void) => Promise<void>;
}

/** What one part of the product adds to the server. */
export interface Subject<Table extends Record<string, Route> = Record<never, Route>> {
  handlers: Handlers<Table>;
  jobs?: Job[];
  commands?: OperatorCommand[];
  /** Adds what isn't JSON: pages and sockets. */
  mount?: (app: FastifyInstance, platform: Platform) => Promise<void> | void;
}
