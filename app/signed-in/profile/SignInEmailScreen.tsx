import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { CodeEntry } from "@/src/components/accounts/CodeEntry";
import { Credentials } from "@/src/components/accounts/Credentials";
import { EmailAndPassword, OWN_PASSWORD_HINT } from "@/src/components/accounts/EmailAndPassword";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { useCredentialsForm, useUserWrite } from "@/src/hooks/accounts";
import { useCodeRequest } from "@/src/hooks/code-request";
import { useMe } from "@/src/hooks/session";
import { signInForm, signUpForm } from "@/src/validations/accounts";

export function SignInEmailScreen({ navigation }: ScreenProps<"SignInEmail">): ReactNode {
  const { signInEmail, signInEmailConfirmed } = useMe();
  const { awaited, request } = useCodeRequest("offerEmail");
  const confirm = useUserWrite("confirmEmail", "E-mail address confirmed");
  // An unconfirmed address is most often one letter away from the right one.
  const email = signInEmailConfirmed ? "" : (signInEmail ?? "");
  const form = useCredentialsForm(
    signInEmail ? signInForm : signUpForm,
    { email, password: "" },
    request,
  );
  const words = signInEmail
    ? {
        title: "Change your address",
        subtitle: `You sign in as ${signInEmail} until the new one is confirmed.`,
      }
    : { title: "Add an address", subtitle: "You can then sign in with it and a password, too." };

  return (
    <Screen width="narrow">
      {awaited ? (
        <SectionCard
          icon="email-outline"
          title="Enter the code"
          subtitle="We mailed 6 digits to this address."
        >
          <CodeEntry
            {...awaited.entry}
            submitLabel="Confirm"
            onCode={(code) => confirm.attempt({ code }).then(() => navigation.goBack())}
          />
        </SectionCard>
      ) : (
        <SectionCard icon="email-outline" {...words}>
          <Credentials form={form} submitLabel="Send code">
            <EmailAndPassword form={form} choosing={!signInEmail} hint={OWN_PASSWORD_HINT} />
          </Credentials>
        </SectionCard>
      )}
    </Screen>
  );
}
