import type { ScreenTable } from "@/app/navigation";
import { NewPartyScreen } from "./NewPartyScreen";
import { PartyScreen } from "./PartyScreen";

export type PartyParams = {
  NewParty: undefined;
  /** The ids are joined by commas. */
  Party: { passIds: string };
};

export const partyScreens: ScreenTable<PartyParams> = {
  NewParty: { path: "parties/new", title: "New party", component: NewPartyScreen },
  Party: { path: "parties/:passIds", title: "Party passes", component: PartyScreen },
};
