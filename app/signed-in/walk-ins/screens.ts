import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type WalkInParams = {
  NewWalkIn: { communityId: string };
};

export const walkInScreens: ScreenTable<WalkInParams> = {
  NewWalkIn: {
    path: "communities/:communityId/walk-in",
    title: "Walk-in request",
    component: Unbuilt,
  },
};
