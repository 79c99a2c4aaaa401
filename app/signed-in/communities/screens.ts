import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type CommunityParams = {
  Communities: undefined;
  JoinCommunity: { code?: string } | undefined;
  CreateCommunity: undefined;
  Community: { communityId: string };
  Members: { communityId: string };
};

export const communityScreens: ScreenTable<CommunityParams> = {
  Communities: { path: "communities", title: "Communities", component: Unbuilt },
  JoinCommunity: { path: "join", title: "Join a community", component: Unbuilt },
  CreateCommunity: { path: "communities/new", title: "Create community", component: Unbuilt },
  Community: { path: "communities/:communityId", title: "Community", component: Unbuilt },
  Members: { path: "communities/:communityId/members", title: "Members", component: Unbuilt },
};
