import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";

export type RegularParams = {
  NewRegular: undefined;
  RegularDetail: { regularId: string };
};

export const regularScreens: ScreenTable<RegularParams> = {
  NewRegular: { path: "regulars/new", title: "New regular", component: Unbuilt },
  RegularDetail: { path: "regulars/:regularId", title: "Regular", component: Unbuilt },
};
