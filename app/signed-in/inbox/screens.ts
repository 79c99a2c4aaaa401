import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type InboxParams = {
  PostUpdate: { communityId: string };
};

export const inboxScreens: ScreenTable<InboxParams> = {
  PostUpdate: {
    path: "communities/:communityId/update",
    title: "Post an update",
    component: Unbuilt,
  },
};
