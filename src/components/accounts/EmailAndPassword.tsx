import type { ReactNode } from "react";
import { SHORTEST_PASSWORD } from "@/domain/accounts/passwords";
import { TextField } from "@/src/components/form/TextField";
import type { CredentialsForm } from "@/src/hooks/accounts";

export const EMAIL = { label: "E-mail", kind: "email", placeholder: "you@example.com" } as const;

export const NEW_PASSWORD = {
  label: "New password",
  kind: "newPassword",
  hint: `At least ${SHORTEST_PASSWORD} characters. A few words work well.`,
} as const;

export const OWN_PASSWORD_HINT = "The one that you sign in with, to show that it is you.";

interface Props {
  form: CredentialsForm<{ email: string; password: string }>;
  /** The password is being chosen, not recalled. */
  choosing?: boolean;
  /** Goes under a password that is recalled. */
  hint?: string;
}

export function EmailAndPassword({ form, choosing, hint }: Props): ReactNode {
  return (
    <>
      <TextField
        large
        control={form.control}
        name="email"
        {...EMAIL}
        {...form.before("password")}
      />
      <TextField
        large
        control={form.control}
        name="password"
        {...(choosing ? NEW_PASSWORD : { kind: "password", hint })}
        label="Password"
        {...form.last}
      />
    </>
  );
}
