import type { InferType } from "yup";
import { choice, fields, id, instant, list, optionalLine } from "@/domain/common/fields";
import { searchFor } from "@/domain/common/search";
import { isSameUnit } from "@/domain/common/units";
import { EVENT_KINDS } from "./kinds";
import type { Concerned } from "./types";

const BACKWARDS = "The end must be after the start";

export function periodProblem({ from, to }: { from?: unknown; to?: unknown }): string | undefined {
  const bounded = typeof from === "string" && typeof to === "string";
  return bounded && Date.parse(to) <= Date.parse(from) ? BACKWARDS : undefined;
}

/** `from` is inclusive and `to` is not. `actorId` is who acted, or who let a visitor in or out. */
export const stayFilterSchema = fields({
  from: instant(),
  to: instant().test("after", BACKWARDS, (_, test) => !periodProblem(test.parent as object)),
  unit: optionalLine(100),
  actorId: id(),
  query: optionalLine(100),
});

export const eventFilterSchema = stayFilterSchema.shape({
  kinds: list(
    choice(EVENT_KINDS).required("Choose a kind"),
    EVENT_KINDS.length,
    "Name each kind once",
  ),
});

export type RecordFilter = InferType<typeof eventFilterSchema>;

/** What happened, or who was inside. */
export const RECORD_VIEWS = ["events", "inside"] as const;
export type RecordView = (typeof RECORD_VIEWS)[number];

/** A test of the filter's unit and query. All of the query must fit one person, or the host. */
export function concernMatcher({ unit, query }: RecordFilter): (line: Concerned) => boolean {
  const fits = searchFor(query ?? "");
  return ({ people, unitLabel, hostName }) => {
    if (unit && !isSameUnit(unit, unitLabel)) return false;
    return (
      !query ||
      [...people, { name: hostName, vehiclePlate: null }].some(({ name, vehiclePlate }) =>
        fits({ texts: [name, unitLabel], plates: [vehiclePlate] }),
      )
    );
  };
}

/** What a filter narrows by, without the personal text that it may hold. */
export function filtersInUse({ from, to, unit, actorId, kinds, query }: RecordFilter): string[] {
  const used = { time: from ?? to, unit, guard: actorId, kind: kinds?.length, search: query };
  return Object.entries(used).flatMap(([name, value]) => (value ? name : []));
}
