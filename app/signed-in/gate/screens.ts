import type { ScreenTable } from "@/app/navigation";
import { BansScreen } from "./BansScreen";
import { InsideScreen } from "./InsideScreen";
import { NewBanScreen } from "./NewBanScreen";

export type GateParams = {
  Inside: { communityId: string };
  Bans: { communityId: string };
  NewBan: { communityId: string };
};

export const gateScreens: ScreenTable<GateParams> = {
  Inside: { path: "communities/:communityId/inside", title: "Inside now", component: InsideScreen },
  Bans: { path: "communities/:communityId/bans", title: "Ban list", component: BansScreen },
  NewBan: { path: "communities/:communityId/bans/new", title: "New ban", component: NewBanScreen },
};
