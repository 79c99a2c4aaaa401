import type { InferType } from "yup";
import { day, exactText, fields, id, list, wholeNumber } from "@/domain/common/fields";
import { purposeField, visitorSchema, visitTypeField } from "@/domain/passes/schemas";
import { WEEKDAYS } from "./schedule";

const NO_DAYS = "Choose at least one day";

function timeOfDay(missing: string) {
  return exactText()
    .required(missing)
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, {
      message: "Use a time like 08:00",
      excludeEmptyString: true,
    });
}

/** The rule on `until` needs the community's zone: see `untilProblem`. */
export const regularDraftSchema = fields({
  visitType: visitTypeField,
  purpose: purposeField,
  visitor: visitorSchema,
  days: list(
    wholeNumber(1, WEEKDAYS.length).required(NO_DAYS),
    WEEKDAYS.length,
    "A week has 7 days",
  )
    .required(NO_DAYS)
    .min(1, NO_DAYS),
  from: timeOfDay("Choose when their hours start"),
  to: timeOfDay("Choose when their hours end").test(
    "differs",
    "The end must differ from the start",
    (to, test) => !to || to !== (test.parent as { from?: unknown }).from,
  ),
  until: day().required("Choose the last day"),
});

export const newRegularSchema = regularDraftSchema.shape({
  communityId: id().required("Choose a community"),
});

export type RegularDraft = InferType<typeof regularDraftSchema>;
