import { type Input, type Result, type RouteName, routes } from "@/domain/api/routes";

export interface CallOptions {
  /** The same key on a second try gets the first try's answer, if that one succeeded. */
  idempotencyKey?: string;
  signal?: AbortSignal;
}

/** One method for each route. A call rejects with a `Refusal` or with `NoConnection`. */
export type Api = {
  [Name in RouteName]: (input: Input<Name>, options?: CallOptions) => Promise<Result<Name>>;
};

export type Call = (name: RouteName, input: object, options: CallOptions) => Promise<unknown>;

/** An `Api` whose every method goes through `call`. */
export function apiFrom(call: Call): Api {
  const methods = (Object.keys(routes) as RouteName[]).map((name) => [
    name,
    (input: object, options: CallOptions = {}) => call(name, input, options),
  ]);
  return Object.fromEntries(methods) as Api;
}

/** Calls a route whose name is in a variable. */
export function callRoute(api: Api, ...[name, input, options]: Parameters<Call>): Promise<unknown> {
  return (api[name] as (input: unknown, options: CallOptions) => Promise<unknown>)(input, options);
}
