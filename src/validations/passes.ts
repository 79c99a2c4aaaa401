import type { InferType } from "yup";
import { newPassSchema, startField } from "@/domain/passes/schemas";

/** For a new pass, and with the start that it has, for an edit. */
export function passFormSchema(keptStart?: string) {
  return newPassSchema.shape({ startAt: startField(keptStart) });
}

export type PassValues = InferType<ReturnType<typeof passFormSchema>>;
