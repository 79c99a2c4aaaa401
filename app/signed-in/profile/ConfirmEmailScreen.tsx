import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import { CODES } from "@/domain/accounts/codes";
import { MINUTE } from "@/domain/common/time";
import { CodeEntry } from "@/src/components/accounts/CodeEntry";
import { Recipient } from "@/src/components/accounts/Recipient";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { PillButton } from "@/src/components/PillButton";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { useUserWrite } from "@/src/hooks/accounts";
import { useMe } from "@/src/hooks/session";
import { useWrite } from "@/src/hooks/write";

/** When sign-up mailed its code, if that code can still work. */
function signUpCodeTime(createdAt: string): number | undefined {
  const time = Date.parse(createdAt);
  return Date.now() - time < CODES.confirm_email.minutes * MINUTE ? time : undefined;
}

export function ConfirmEmailScreen({ navigation }: ScreenProps<"ConfirmEmail">): ReactNode {
  const { signInEmail, signInEmailConfirmed, createdAt } = useMe();
  const [sentAt, setSentAt] = useState(() => signUpCodeTime(createdAt));
  const resend = useWrite("resendEmailCode", {
    quiet: true,
    onSuccess: () => setSentAt(Date.now()),
  });
  const confirm = useUserWrite("confirmEmail", "E-mail address confirmed");
  const leave = (): void => navigation.goBack();

  if (!signInEmail || signInEmailConfirmed) {
    return (
      <Screen width="narrow">
        <EmptyState
          icon="email-check-outline"
          tone="good"
          title="Nothing left to confirm"
          action={{ label: "Done", onPress: leave }}
        />
      </Screen>
    );
  }
  const address = { recipient: signInEmail, onEdit: () => navigation.replace("SignInEmail") };
  return (
    <Screen width="narrow">
      {sentAt === undefined ? (
        <SectionCard
          icon="email-outline"
          title="Is this your address?"
          subtitle="We'll mail it a code to enter here."
        >
          <Recipient {...address} />
          <PillButton label="Send code" loading={resend.pending} onPress={() => resend.send({})} />
          <Button variant="text" label="I have a code" onPress={() => setSentAt(0)} />
        </SectionCard>
      ) : (
        <SectionCard
          icon="email-outline"
          title="Enter the code"
          subtitle="We mailed 6 digits to this address."
        >
          <CodeEntry
            {...address}
            sentAt={sentAt}
            submitLabel="Confirm"
            onResend={() => resend.attempt({})}
            onCode={(code) => confirm.attempt({ code }).then(leave)}
          />
        </SectionCard>
      )}
    </Screen>
  );
}
