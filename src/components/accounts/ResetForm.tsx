import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { type Proof, PROOF_NEEDED } from "@/domain/accounts/reset";
import { isRefusal } from "@/src/api/errors";
import { SwitchField } from "@/src/components/form/SwitchField";
import { TextField } from "@/src/components/form/TextField";
import { Notice } from "@/src/components/Notice";
import { useCredentialsForm, useSignInBy } from "@/src/hooks/accounts";
import { resetForm } from "@/src/validations/accounts";
import { Credentials } from "./Credentials";
import { NEW_PASSWORD } from "./EmailAndPassword";

const PROOF_FIELDS = {
  phone: { label: "Phone number in your profile", kind: "phone" },
  fullName: { label: "Full name in your profile", kind: "name", autoComplete: "name" },
} as const;

/** Takes a mailed code and a new password, and one thing more if the server asks for it. */
export function ResetForm({ email }: { email: string }): ReactNode {
  const reset = useSignInBy("resetPassword");
  const [proof, setProof] = useState<Proof>();
  const blank = { code: "", password: "", phone: "", fullName: "", newAccount: false };
  const form = useCredentialsForm(resetForm, blank, (values) =>
    reset({ ...values, email }).catch((error: unknown) => {
      if (proof || !isRefusal(error, 422) || error.code !== PROOF_NEEDED) throw error;
      setProof(error.fields?.phone ? "phone" : "fullName");
    }),
  );
  const newAccount = useWatch({ control: form.control, name: "newAccount" });
  const shared = { large: true, control: form.control };
  return (
    <Credentials form={form} submitLabel={newAccount ? "Create account" : "Set password"}>
      <TextField
        {...shared}
        autoFocus
        name="code"
        label="Code"
        kind="digits"
        {...form.before("password")}
      />
      <TextField {...shared} name="password" {...NEW_PASSWORD} {...form.last} />
      {proof && (
        <>
          <Notice message="This address was never confirmed, so we need one more detail." />
          {!newAccount && (
            <TextField {...shared} autoFocus name={proof} {...PROOF_FIELDS[proof]} {...form.last} />
          )}
          <SwitchField
            control={form.control}
            name="newAccount"
            label="I never made this account"
            hint="Start a new one with my address"
          />
        </>
      )}
    </Credentials>
  );
}
