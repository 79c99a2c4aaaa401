import { statement } from "@/server/src/platform/database";
import type { Job } from "@/server/src/platform/jobs";

const MERGE = statement(
  "merge-search-indexes",
  "select gin_clean_pending_list('passes_by_search'), gin_clean_pending_list('regulars_by_search')",
);

/**
 * PostgreSQL keeps new search tokens in an unsorted list, which every search reads whole. Left
 * alone it grows to 4 MB, and the write that fills it, perhaps at the gate, merges it for seconds.
 */
export const mergeSearchIndexes: Job = {
  name: "merge_search_indexes",
  schedule: "* * * * *",
  async run(ctx) {
    await ctx.run(MERGE);
  },
};
