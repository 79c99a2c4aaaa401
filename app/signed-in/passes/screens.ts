import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type PassParams = {
  NewPass: { fromPassId?: string } | undefined;
  PassDetail: { passId: string; readOnly?: boolean };
};

export const passScreens: ScreenTable<PassParams> = {
  NewPass: { path: "passes/new", title: "New pass", component: Unbuilt },
  PassDetail: {
    path: "passes/:passId",
    title: "Pass",
    component: Unbuilt,
    parse: { readOnly: (text) => text === "true" },
  },
};
