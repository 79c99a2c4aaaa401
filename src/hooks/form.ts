import { yupResolver } from "@hookform/resolvers/yup";
import { useRef } from "react";
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { AnyObjectSchema, InferType } from "yup";
import type { RuleContext } from "@/domain/common/fields";
import { isRefusal } from "@/src/api/errors";
import { useFeedback } from "@/src/context/feedback";
import { useHoldScreen } from "./hold";

interface FormOptions<Schema extends AnyObjectSchema> {
  schema: Schema;
  defaultValues: DefaultValues<InferType<Schema>>;
  context?: RuleContext & Record<string, unknown>;
  /** When an error first shows: on leaving its field, unless this says on each change. */
  mode?: "onTouched" | "onChange";
  /** False where nothing worth keeping is typed, as in sign-in. */
  askBeforeDiscard?: boolean;
}

export type AppForm<Values extends FieldValues> = UseFormReturn<Values> & {
  /**
   * Makes a press handler that validates and then runs `save`, once at a time. If `save` rejects,
   * a 422's messages go to their fields, anything else to a toast, and what was typed stays.
   */
  submit: (save: (values: Values) => unknown) => () => Promise<void>;
};

export function useAppForm<Schema extends AnyObjectSchema>({
  schema,
  mode = "onTouched",
  askBeforeDiscard = true,
  ...settings
}: FormOptions<Schema>): AppForm<InferType<Schema>> {
  type Values = InferType<Schema>;
  const feedback = useFeedback();
  const saving = useRef(false);
  const form = useForm<Values>({
    ...settings,
    mode,
    resolver: yupResolver(schema, { disableStackTrace: true }) as Resolver<Values>,
  });

  // `save` is free to leave the screen.
  useHoldScreen(askBeforeDiscard && form.formState.isDirty, saving);

  function showFailure(error: unknown): void {
    const problems = Object.entries((isRefusal(error, 422) && error.fields) || {});
    const placed = problems.filter(([path]) => isInputValue(get(form.getValues(), path)));
    placed.forEach(([path, message], index) => {
      const field = path.replace(/\[(\d+)\]/g, ".$1") as Path<Values>;
      form.setError(field, { type: "server", message }, { shouldFocus: index === 0 });
    });
    if (placed.length === 0) feedback.failed(error);
  }

  const submit: AppForm<Values>["submit"] = (save) => () =>
    form.handleSubmit(async (values) => {
      if (saving.current) return;
      saving.current = true;
      try {
        await save(values);
        form.reset(form.getValues(), { keepValues: true, keepErrors: true, keepIsValid: true });
      } catch (error) {
        showFailure(error);
      } finally {
        saving.current = false;
      }
    })();

  return Object.assign(form, { submit });
}

/** A missing field, or a whole list or group, has no input under which to show a message. */
function isInputValue(value: unknown): boolean {
  return value === null || (value !== undefined && typeof value !== "object");
}
