import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type RosterParams = {
  Roster: { communityId: string };
};

export const rosterScreens: ScreenTable<RosterParams> = {
  Roster: { path: "communities/:communityId/roster", title: "Roster", component: Unbuilt },
};
