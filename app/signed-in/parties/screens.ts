import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type PartyParams = {
  NewParty: undefined;
};

export const partyScreens: ScreenTable<PartyParams> = {
  NewParty: { path: "parties/new", title: "New party", component: Unbuilt },
};
