import type { InferType } from "yup";
import { notAllowed } from "@/domain/api/refusal";
import { choice, cursor, day, fields, id, line } from "@/domain/common/fields";
import { searchFor } from "@/domain/common/search";
import { addLocalDays, atLocal, type LocalDay } from "@/domain/common/time";
import { hasAccess } from "@/domain/communities/roles";
import type { Role } from "@/domain/communities/types";
import type { PassRecord } from "./types";

export const BACKWARD_RANGE = "The last day can't be before the first";

export interface DayRange {
  from?: LocalDay;
  to?: LocalDay;
}

export function isBackward({ from, to }: DayRange): boolean {
  return Boolean(from && to && to < from);
}

export const passListSchema = fields({
  communityId: id().when("scope", {
    is: "community",
    then: (field) => field.required("Choose a community"),
  }),
  /** Whose passes: the caller's own, or the whole community's, which is its admins' default. */
  scope: choice(["own", "community"]),
  /** A pass is past once it has ended, or was rejected or cancelled. Left out, it lists both. */
  when: choice(["current", "past"]),
  from: day(),
  to: day().test("order", BACKWARD_RANGE, (to, test) => {
    const { from } = test.parent as { from?: unknown };
    return typeof from !== "string" || !isBackward({ from, to });
  }),
  cursor: cursor(),
});

export const passSearchSchema = passListSchema.shape({
  query: line("Enter a visitor's name", 1, 80),
});

export type PassListQuery = InferType<typeof passListSchema>;
export type PassSearchQuery = InferType<typeof passSearchSchema>;

/** Whose passes a list holds. `role` is the caller's in the community that it names. */
export function scopeOf(
  { communityId, scope }: PassListQuery,
  role: Role | null | undefined,
): "own" | "community" {
  const administers = communityId !== undefined && hasAccess(role, "admin");
  if (scope === "community" && !administers) throw notAllowed();
  return scope ?? (administers ? "community" : "own");
}

/** A pass is in a range of days when it ends after `opens` and starts before `closes`. */
export function rangeBounds({ from, to }: DayRange, zone: string): { opens?: Date; closes?: Date } {
  return {
    opens: from ? atLocal(from, "00:00", zone) : undefined,
    closes: to ? atLocal(addLocalDays(to, 1), "00:00", zone) : undefined,
  };
}

export function isWithin(
  range: DayRange,
  pass: Pick<PassRecord, "startAt" | "endAt" | "timeZone">,
): boolean {
  const { opens, closes } = rangeBounds(range, pass.timeZone);
  return (!opens || new Date(pass.endAt) > opens) && (!closes || new Date(pass.startAt) < closes);
}

/** A test for passes on which one visitor's name holds every word of the query. */
export function hasVisitorNamed(query: string): (pass: Pick<PassRecord, "guests">) => boolean {
  const matches = searchFor(query);
  return (pass) => pass.guests.some(({ name }) => matches({ texts: [name] }));
}
