import type { ScreenTable } from "@/app/navigation";
import { EditRegularScreen } from "./EditRegularScreen";
import { NewRegularScreen } from "./NewRegularScreen";
import { RegularDetailScreen } from "./RegularDetailScreen";

export type RegularParams = {
  NewRegular: undefined;
  RegularDetail: { regularId: string };
  EditRegular: { regularId: string };
};

export const regularScreens: ScreenTable<RegularParams> = {
  NewRegular: { path: "regulars/new", title: "New regular", component: NewRegularScreen },
  RegularDetail: { path: "regulars/:regularId", title: "Regular", component: RegularDetailScreen },
  EditRegular: {
    path: "regulars/:regularId/edit",
    title: "Edit regular",
    component: EditRegularScreen,
  },
};
