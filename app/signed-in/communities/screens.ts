import type { ScreenTable } from "@/app/navigation";
import type { Role } from "@/domain/communities/types";
import { CommunitiesScreen } from "./CommunitiesScreen";
import { CommunityRegularsScreen } from "./CommunityRegularsScreen";
import { CommunityScreen } from "./CommunityScreen";
import { CreateCommunityScreen } from "./CreateCommunityScreen";
import { JoinCommunityScreen } from "./JoinCommunityScreen";
import { MembersScreen } from "./MembersScreen";

export type CommunityParams = {
  Communities: undefined;
  JoinCommunity: { code?: string } | undefined;
  CreateCommunity: undefined;
  Community: { communityId: string };
  Members: { communityId: string; role?: Role };
  CommunityRegulars: { communityId: string };
};

export const communityScreens: ScreenTable<CommunityParams> = {
  Communities: { path: "communities", title: "Communities", component: CommunitiesScreen },
  JoinCommunity: { path: "join", title: "Join a community", component: JoinCommunityScreen },
  CreateCommunity: {
    path: "communities/new",
    title: "Create community",
    component: CreateCommunityScreen,
  },
  Community: { path: "communities/:communityId", title: "Community", component: CommunityScreen },
  Members: { path: "communities/:communityId/members", title: "Members", component: MembersScreen },
  CommunityRegulars: {
    path: "communities/:communityId/regulars",
    title: "Current regulars",
    component: CommunityRegularsScreen,
  },
};
