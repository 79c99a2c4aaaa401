import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Credentials } from "@/src/components/accounts/Credentials";
import { EMAIL } from "@/src/components/accounts/EmailAndPassword";
import { Recipient } from "@/src/components/accounts/Recipient";
import { ResendLink } from "@/src/components/accounts/ResendLink";
import { ResetForm } from "@/src/components/accounts/ResetForm";
import { TextField } from "@/src/components/form/TextField";
import { SignInFrame } from "@/src/components/SignInFrame";
import { Stack } from "@/src/components/Stack";
import { useCredentialsForm } from "@/src/hooks/accounts";
import { useCodeRequest } from "@/src/hooks/code-request";
import { forgotForm } from "@/src/validations/accounts";

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<"ResetPassword">): ReactNode {
  const { awaited, request } = useCodeRequest("requestPasswordReset");
  const form = useCredentialsForm(forgotForm, { email: route.params.email }, request);
  if (awaited) {
    const { entry } = awaited;
    return (
      <SignInFrame
        title="Check your e-mail"
        subtitle="If this address has an account, we mailed it a code of 8 digits."
        onBack={entry.onEdit}
      >
        <Stack gap="sm">
          <Recipient {...entry} />
          <ResetForm email={entry.recipient} />
          <ResendLink {...entry} />
        </Stack>
      </SignInFrame>
    );
  }
  return (
    <SignInFrame
      title="Forgot password?"
      subtitle="We'll mail you a code to choose a new one."
      onBack={() => navigation.goBack()}
    >
      <Credentials form={form} submitLabel="Send code">
        <TextField large control={form.control} name="email" {...EMAIL} {...form.last} />
      </Credentials>
    </SignInFrame>
  );
}
