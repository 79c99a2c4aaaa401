import type { recordRoutes } from "@/domain/record/routes";
import { PAGE_SIZE } from "@/server/src/platform/paging";
import type { Subject } from "@/server/src/platform/subject";
import { verifyCommand } from "./commands";
import { exportRecord } from "./export";
import { getOverview } from "./overview";
import { listGateWorkers } from "./staff";
import { verifyRecord } from "./verify";
import { eventReader, stayReader } from "./views";

export const recordSubject: Subject<typeof recordRoutes> = {
  handlers: {
    searchRecord: async (ctx, input) => (await eventReader(ctx, input))(input.cursor, PAGE_SIZE),
    searchStays: async (ctx, input) => (await stayReader(ctx, input))(input.cursor, PAGE_SIZE),
    listGateWorkers,
    exportWholeRecord: (ctx) => exportRecord(ctx, {}),
    exportRecord,
    verifyRecord,
    getOverview,
  },
  commands: [verifyCommand],
};
