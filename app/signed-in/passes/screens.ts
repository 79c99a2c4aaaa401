import type { ScreenTable } from "@/app/navigation";
import { CommunityPassesScreen } from "./CommunityPassesScreen";
import { EditPassScreen } from "./EditPassScreen";
import { NewPassScreen } from "./NewPassScreen";
import { PassDetailScreen } from "./PassDetailScreen";

export type PassParams = {
  NewPass: { fromPassId?: string } | undefined;
  PassDetail: { passId: string; readOnly?: boolean };
  EditPass: { passId: string };
  CommunityPasses: { communityId: string };
};

export const passScreens: ScreenTable<PassParams> = {
  NewPass: { path: "passes/new", title: "New pass", component: NewPassScreen },
  PassDetail: {
    path: "passes/:passId",
    title: "Pass",
    component: PassDetailScreen,
    parse: { readOnly: (text) => text === "true" },
  },
  EditPass: { path: "passes/:passId/edit", title: "Edit pass", component: EditPassScreen },
  CommunityPasses: {
    path: "communities/:communityId/passes",
    title: "Current passes",
    component: CommunityPassesScreen,
  },
};
