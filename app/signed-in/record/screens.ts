import type { ScreenTable } from "@/app/navigation";
import type { EventKind } from "@/domain/record/kinds";
import { SecurityRecordScreen } from "./SecurityRecordScreen";

export type RecordParams = {
  /** `today` opens it on today's events of that kind. */
  SecurityRecord: { communityId: string; today?: EventKind };
};

export const recordScreens: ScreenTable<RecordParams> = {
  SecurityRecord: {
    path: "communities/:communityId/record",
    title: "Security record",
    component: SecurityRecordScreen,
  },
};
