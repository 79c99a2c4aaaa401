import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type RecordParams = {
  SecurityRecord: { communityId: string };
};

export const recordScreens: ScreenTable<RecordParams> = {
  SecurityRecord: {
    path: "communities/:communityId/record",
    title: "Security record",
    component: Unbuilt,
  },
};
