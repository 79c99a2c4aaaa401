import type { ScreenTable } from "@/app/navigation";
import { InvitationScreen } from "./InvitationScreen";
import { RosterImportScreen } from "./RosterImportScreen";
import { RosterScreen } from "./RosterScreen";

export type RosterParams = {
  Roster: { communityId: string };
  RosterImport: { communityId: string };
  Invitation: { secret: string };
};

export const rosterScreens: ScreenTable<RosterParams> = {
  Roster: { path: "communities/:communityId/roster", title: "Roster", component: RosterScreen },
  RosterImport: {
    path: "communities/:communityId/roster/import",
    title: "Import roster",
    component: RosterImportScreen,
  },
  Invitation: {
    path: "invitation",
    fragment: "secret",
    title: "Invitation",
    component: InvitationScreen,
  },
};
