import { type InferType, type TestContext, ValidationError } from "yup";
import {
  choice,
  fields,
  id,
  instant,
  line,
  list,
  optionalLine,
  phone,
  ruleContext,
} from "@/domain/common/fields";
import { nameKey } from "@/domain/common/text";
import { VISIT_TYPES } from "./types";
import { endProblem, startProblem } from "./window";

export const MOST_VISITORS = 20;
export const REPEATED_NAME = "This name is already on the pass";

export const visitorNameField = line("Enter the visitor's name", 2, 80);
export const plateField = optionalLine(20);
export const purposeField = line("Enter the purpose of the visit", 3, 200);
export const visitTypeField = choice(VISIT_TYPES).required("Choose a visit type");
export const reasonField = line("Enter a reason", 1, 200);

export const visitorSchema = fields({
  name: visitorNameField,
  phone: phone(),
  vehiclePlate: plateField,
}).nonNullable("Must be an object");

/** The places in the list whose name has come before. Blank names repeat nothing. */
export function repeatedNames(names: string[]): number[] {
  const keys = names.map(nameKey);
  return keys.flatMap((key, at) => (key && keys.indexOf(key) < at ? [at] : []));
}

/** From one to `most` visitors, no two with the same name. */
export function visitorList(most: number, tooMany: string, repeated: string) {
  return list(visitorSchema, most, tooMany)
    .required("Add at least one visitor")
    .min(1, "Add at least one visitor")
    .test("unique", (visitors: ({ name?: unknown } | null)[] | undefined, test) => {
      // A list's own test also runs when its items are malformed.
      const names = (visitors ?? []).map((one) => (typeof one?.name === "string" ? one.name : ""));
      const problems = repeatedNames(names).map((at) =>
        test.createError({ path: `${test.path}[${at}].name`, message: repeated }),
      );
      return problems.length === 0 || new ValidationError(problems);
    });
}

const visitorsField = visitorList(
  MOST_VISITORS,
  `A pass holds at most ${MOST_VISITORS} visitors`,
  REPEATED_NAME,
);

function report(problem: string | null, test: TestContext): true | ValidationError {
  return problem === null || test.createError({ message: problem });
}

/** An edit may keep the start that the pass has, however long ago that was. */
export function startField(kept?: string) {
  return instant()
    .required("Choose a start")
    .test(
      "start",
      (at, test) => at === kept || report(startProblem(at, ruleContext(test).now), test),
    );
}

/** `startAt` and `endAt`, to spread into an object's shape. */
const windowFields = {
  startAt: startField(),
  endAt: instant()
    .required("Choose an end")
    .test("end", (endAt, test) => {
      const { startAt } = test.parent as { startAt?: unknown };
      return typeof startAt !== "string" || report(endProblem({ startAt, endAt }), test);
    }),
};

/** What a host says of a visit. */
export const passDraftSchema = fields({
  visitType: visitTypeField,
  purpose: purposeField,
  ...windowFields,
  visitors: visitorsField,
});

export const newPassSchema = passDraftSchema.shape({
  communityId: id().required("Choose a community"),
});

/** The window's rules wait for `revision`, which knows the half that isn't sent. */
export const passEditSchema = fields({
  visitType: visitTypeField.optional(),
  purpose: purposeField.optional(),
  startAt: instant().nonNullable("Choose a start"),
  endAt: instant().nonNullable("Choose an end"),
  visitors: visitorsField.optional(),
});

export const reasonSchema = fields({ reason: reasonField });

export type VisitorDraft = InferType<typeof visitorSchema>;
export type PassDraft = InferType<typeof passDraftSchema>;
export type PassEdit = InferType<typeof passEditSchema>;
