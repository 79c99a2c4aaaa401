import { searchFor } from "@/domain/common/search";
import { searchWords } from "@/domain/common/text";
import type { Regular } from "./types";

/** A test by name, host, unit and plate. A query with no words matches every regular. */
export function regularMatcher(
  query: string,
): (regular: Pick<Regular, "visitor" | "hostName" | "unitLabel">) => boolean {
  if (searchWords(query).length === 0) return () => true;
  const matches = searchFor(query);
  return ({ visitor, hostName, unitLabel }) =>
    matches({ texts: [visitor.name, hostName, unitLabel], plates: [visitor.vehiclePlate] });
}
