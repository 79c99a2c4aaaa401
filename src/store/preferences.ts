import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ThemeChoice } from "@/src/theme";

export interface Preferences {
  activeCommunityId: string | null;
  themeChoice: ThemeChoice;
}

const initialState: Preferences = { activeCommunityId: null, themeChoice: "system" };

export const preferences = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    communityChosen(state, { payload }: PayloadAction<string>) {
      state.activeCommunityId = payload;
    },
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.themeChoice = payload;
    },
    signedOut: () => initialState,
  },
});

export const { communityChosen, themeChosen, signedOut } = preferences.actions;
