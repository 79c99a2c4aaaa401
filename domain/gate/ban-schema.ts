import { fields, line, optionalLine } from "@/domain/common/fields";
import { compactKey } from "@/domain/common/text";

const TOO_LITTLE = "Use at least 2 letters or digits";

/** Punctuation is ignored in matching, so a term of nothing else would match nobody. */
const isMatchable = (term: string | null | undefined): boolean =>
  !term || compactKey(term).length >= 2;

export const banSchema = fields({
  name: optionalLine(80)
    .test("matchable", TOO_LITTLE, isMatchable)
    .test("either", "Enter a name, a plate or both", (name, { parent }) =>
      Boolean(name ?? (parent as { vehiclePlate?: unknown }).vehiclePlate),
    ),
  vehiclePlate: optionalLine(20).test("matchable", TOO_LITTLE, isMatchable),
  reason: line("Give a reason", 1, 200),
});
