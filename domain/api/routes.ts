import { accountRoutes } from "@/domain/accounts/routes";
import { communityRoutes } from "@/domain/communities/routes";
import { gateRoutes } from "@/domain/gate/routes";
import { inboxRoutes } from "@/domain/inbox/routes";
import { partyRoutes } from "@/domain/parties/routes";
import { passRoutes } from "@/domain/passes/routes";
import { recordRoutes } from "@/domain/record/routes";
import { regularRoutes } from "@/domain/regulars/routes";
import { requestRoutes } from "@/domain/requests/routes";
import { rosterRoutes } from "@/domain/roster/routes";
import { walkInRoutes } from "@/domain/walk-ins/routes";
import type { InputOf, ResultOf } from "./route";

/** The whole API. The server, the app's client, the test fake and the OpenAPI file all follow it. */
export const routes = {
  ...accountRoutes,
  ...communityRoutes,
  ...rosterRoutes,
  ...passRoutes,
  ...partyRoutes,
  ...regularRoutes,
  ...gateRoutes,
  ...walkInRoutes,
  ...requestRoutes,
  ...inboxRoutes,
  ...recordRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type Input<Name extends RouteName> = InputOf<Routes[Name]>;
export type Result<Name extends RouteName> = ResultOf<Routes[Name]>;
