import type { Tokens } from "@/domain/accounts/types";
import { notSignedIn } from "@/domain/api/refusal";
import type { RouteSpec } from "@/domain/api/route";
import { routes } from "@/domain/api/routes";
import { type Api, apiFrom } from "./api";
import type { Credentials } from "./credentials";
import { isRefusal } from "./errors";
import type { Transport } from "./transport";

/** The API over HTTP, with the bearer token and its refresh. */
export function createClient(send: Transport, credentials: Credentials): Api {
  const renewals = new WeakMap<Tokens, Promise<Tokens>>();

  async function refresh(spent: Tokens): Promise<Tokens> {
    try {
      const fresh = (await send(
        routes.refresh,
        { refreshToken: spent.refreshToken },
        {},
      )) as Tokens;
      if (credentials.get() === spent) await credentials.set(fresh);
      return fresh;
    } catch (error) {
      renewals.delete(spent);
      if (isRefusal(error, 401) && credentials.get() === spent) await credentials.set(null);
      throw error;
    }
  }

  /** Every call that was refused with the same tokens shares one refresh, however late it is. */
  function renew(spent: Tokens): Promise<Tokens> {
    const renewal = renewals.get(spent) ?? refresh(spent);
    renewals.set(spent, renewal);
    return renewal;
  }

  return apiFrom(async (name, input, options) => {
    const route: RouteSpec = routes[name];
    if (route.access === "anyone") return send(route, input, options);

    const tokens = credentials.get();
    if (!tokens) throw notSignedIn();
    try {
      return await send(route, input, { ...options, accessToken: tokens.accessToken });
    } catch (error) {
      if (!isRefusal(error, 401)) throw error;
    }

    const fresh = await renew(tokens);
    try {
      return await send(route, input, { ...options, accessToken: fresh.accessToken });
    } catch (error) {
      if (isRefusal(error, 401) && credentials.get() === fresh) await credentials.set(null);
      throw error;
    }
  });
}
