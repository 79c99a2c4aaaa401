import { useState } from "react";
import type { Control, DefaultValues, FieldValues, Path } from "react-hook-form";
import type { AnyObjectSchema, InferType } from "yup";
import { MY_DATA_FILE } from "@/domain/accounts/profile";
import type { Profile, SignedIn, User } from "@/domain/accounts/types";
import type { Input } from "@/domain/api/routes";
import { displayPhone, toE164 } from "@/domain/common/phone";
import { HOUR } from "@/domain/common/time";
import { isRefusal, problemText } from "@/src/api/errors";
import { useServices } from "@/src/context";
import { profileForm, type ProfileValues } from "@/src/validations/accounts";
import { useAppForm } from "./form";
import { usePutAnswer, useRead } from "./read";
import { useShare } from "./share";
import { useWrite, type Write } from "./write";

type SignInRoute = "signIn" | "signUp" | "verifyPhoneCode" | "resetPassword";
type UserRoute = "updateMe" | "confirmEmail" | "confirmPhone" | "removePhone" | "keepAccount";

export function useSignInOptions() {
  return useRead("getSignInOptions", {}, { live: false, staleTime: HOUR });
}

/** Calls a route that signs in, as this device, and opens the app with its answer. */
export function useSignInBy<Name extends SignInRoute>(
  name: Name,
): (input: Input<Name>) => Promise<void> {
  const { deviceSecret, session } = useServices();
  const { attempt } = useWrite(name);
  return async (input) => {
    const signedIn = await attempt({ ...input, deviceSecret: await deviceSecret() });
    await session.begin(signedIn as SignedIn);
  };
}

/** A write whose answer is the changed user. */
export function useUserWrite<Name extends UserRoute>(name: Name, done?: string): Write<Name> {
  const put = usePutAnswer();
  return useWrite(name, { done, onSuccess: (user) => put("getMe", {}, user as User) });
}

export interface Submitting {
  submit: () => Promise<void>;
  sending: boolean;
  /** A failure that belongs to no field. It stays in view, as it may say when to try again. */
  problem: string | undefined;
}

export interface CredentialsForm<Values extends FieldValues> extends Submitting {
  control: Control<Values>;
  /** Props that make Enter go on to that field while it is empty, and submit once it isn't. */
  before: (next: Path<Values>) => {
    enterKeyHint: "next";
    blurOnSubmit: false;
    onSubmit: () => void;
  };
  /** Props for the last field, where Enter submits. */
  last: { enterKeyHint: "go"; onSubmit: () => void };
}

export function useCredentialsForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
  send: (values: InferType<Schema>) => Promise<unknown>,
): CredentialsForm<InferType<Schema>> {
  const form = useAppForm({ schema, defaultValues, askBeforeDiscard: false });
  const [problem, setProblem] = useState<string>();
  const submit = form.submit(async (values) => {
    setProblem(undefined);
    try {
      await send(values);
    } catch (error) {
      if (isRefusal(error, 422)) throw error;
      setProblem(problemText(error));
    }
  });
  return {
    control: form.control,
    submit,
    problem,
    sending: form.formState.isSubmitting,
    before: (next) => ({
      enterKeyHint: "next",
      blurOnSubmit: false,
      onSubmit: () => (form.getValues(next) ? submit() : form.setFocus(next)),
    }),
    last: { enterKeyHint: "go", onSubmit: submit },
  };
}

export interface ProfileForm extends Omit<Submitting, "problem"> {
  control: Control<ProfileValues>;
}

export function useProfileForm(start: Profile, onSaved?: () => void): ProfileForm {
  const { region } = useServices().locale();
  const { attempt } = useUserWrite("updateMe");
  const { fullName, phone, contactEmail, address } = start;
  const form = useAppForm({
    schema: profileForm,
    context: { country: region },
    defaultValues: { fullName, phone: displayPhone(phone), contactEmail, address },
  });
  const submit = form.submit(async (values) => {
    await attempt({ ...values, phone: toE164(values.phone ?? "", region) });
    onSaved?.();
  });
  return { control: form.control, submit, sending: form.formState.isSubmitting };
}

export function useDataDownload(): Write<"downloadMyData"> {
  const share = useShare();
  return useWrite("downloadMyData", {
    quiet: true,
    onSuccess: (text) => share.file({ name: MY_DATA_FILE, type: "application/json", text }),
  });
}
