import { ruleContext } from "@/domain/common/fields";
import { untilProblem } from "@/domain/regulars/changes";
import { regularDraftSchema } from "@/domain/regulars/schemas";

const scheduleSchema = regularDraftSchema.pick(["days", "from", "to", "until"]);

export function regularFormSchema(timeZone: string) {
  return regularDraftSchema.test("until", (draft, test) => {
    if (!scheduleSchema.isValidSync({ ...draft })) return true;
    const message = untilProblem({ ...draft, timeZone }, ruleContext(test).now);
    return message === null || test.createError({ path: "until", message });
  });
}
