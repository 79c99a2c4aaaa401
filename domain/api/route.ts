import type { AnyObjectSchema, InferType } from "yup";

/**
 * Who gets as far as a route's handler.
 * - `anyone`: no sign-in.
 * - `account`: signed in, even with a deletion request waiting.
 * - `user`: signed in. The handler decides about the object that the route names.
 * - `member`, `staff` (guard or admin), `admin`: approved in the path's `:communityId`.
 */
export type Access = "anyone" | "account" | "user" | CommunityAccess;
export type CommunityAccess = "member" | "staff" | "admin";

export interface RouteSpec {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  /** Every `:parameter` is an id. */
  path: string;
  summary: string;
  access: Access;
  /** The query of a GET, or else the JSON body. */
  input?: AnyObjectSchema;
  /** A POST that only reads, such as a search. It gets no transaction and no retry record. */
  readOnly?: true;
  /** The body is a file of one of these media types, handed over as `file`. */
  upload?: { types: readonly string[]; maxBytes: number };
  /** The answer is text of this media type, not JSON. */
  download?: string;
}

export interface Route<Result = unknown> extends RouteSpec {
  /** Carries the answer's type. It is never set. */
  result?: Result;
}

/** Declares a route: `answers<Pass>().to({ method, path, ... })`. */
export function answers<Result>() {
  return {
    to: <const Spec extends RouteSpec>(spec: Spec): Spec & { result?: Result } => spec,
  };
}

/** Whether a route outside `/auth` changes data, and so takes an `Idempotency-Key`. */
export function isWrite(route: RouteSpec): boolean {
  if (route.access === "anyone" || route.path.startsWith("/auth/")) return false;
  return route.method !== "GET" && !route.readOnly;
}

export function pathParameters(route: RouteSpec): string[] {
  return route.path.match(/:\w+/g)?.map((name) => name.slice(1)) ?? [];
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The answer of a route that has nothing to say. */
export type Done = Record<string, never>;

export interface UploadedFile {
  type: string;
  bytes: Uint8Array;
}

type ParameterNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParameterNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** A route's path parameters and its query, body or file, as one object. */
export type InputOf<R extends RouteSpec> = Record<ParameterNames<R["path"]>, string> &
  (R extends { input: infer Schema extends AnyObjectSchema } ? InferType<Schema> : unknown) &
  (R extends { upload: object } ? { file: UploadedFile } : unknown);

export type ResultOf<R extends Route> = Exclude<R["result"], undefined>;
