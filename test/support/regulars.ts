import type { Estate } from "./estate";

export const CLEANER = {
  visitType: "employee" as const,
  purpose: "Cleaning",
  visitor: { name: "Blessing Adeyemi" },
  days: [1, 2, 3, 4, 5],
  from: "08:00",
  to: "17:00",
  until: "2027-03-31",
};

/** A cleaner who comes Monday to Friday, through March 2027. */
export function makeCleaner(estate: Estate, changes: object = {}) {
  return estate.resident.api.createRegular({
    communityId: estate.communityId,
    ...CLEANER,
    ...changes,
  });
}
