import type { ScreenTable } from "@/app/navigation";
import { PostUpdateScreen } from "./PostUpdateScreen";

export type InboxParams = {
  PostUpdate: { communityId: string };
};

export const inboxScreens: ScreenTable<InboxParams> = {
  PostUpdate: {
    path: "communities/:communityId/update",
    title: "Post update",
    component: PostUpdateScreen,
  },
};
