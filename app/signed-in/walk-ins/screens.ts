import type { ScreenTable } from "@/app/navigation";
import { NewWalkInScreen } from "./NewWalkInScreen";

export type WalkInParams = {
  NewWalkIn: { communityId: string };
};

export const walkInScreens: ScreenTable<WalkInParams> = {
  NewWalkIn: {
    path: "communities/:communityId/walk-in",
    title: "Walk-in request",
    component: NewWalkInScreen,
  },
};
