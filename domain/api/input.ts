import { type AnyObjectSchema, type InferType, ValidationError } from "yup";
import type { RuleContext } from "@/domain/common/fields";
import { PHONE_PROBLEM, toE164 } from "@/domain/common/phone";
import { type FieldErrors, invalid } from "./refusal";

/** The cleaned value, or a 422 that names every faulty field. */
export function readInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  sent: unknown,
  context: RuleContext,
): InferType<Schema> {
  try {
    return schema.validateSync(sent ?? {}, {
      context,
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    }) as InferType<Schema>;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems: FieldErrors = {};
    for (const { path, message } of error.inner.length > 0 ? error.inner : [error]) {
      problems[path || "body"] ??= message;
    }
    throw invalid(problems);
  }
}

/** The number in E.164, or a 422 on `path`. */
export function requirePhone(
  typed: string,
  country: string | null | undefined,
  path: string,
): string {
  const number = toE164(typed, country);
  if (number === null) throw invalid({ [path]: PHONE_PROBLEM });
  return number;
}
