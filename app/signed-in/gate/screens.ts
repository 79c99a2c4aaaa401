import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type GateParams = {
  Inside: { communityId: string };
  Bans: { communityId: string };
};

export const gateScreens: ScreenTable<GateParams> = {
  Inside: { path: "communities/:communityId/inside", title: "Inside now", component: Unbuilt },
  Bans: { path: "communities/:communityId/bans", title: "Ban list", component: Unbuilt },
};
