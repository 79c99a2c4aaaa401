import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { displayPhone } from "@/domain/common/phone";
import { CodeEntry } from "@/src/components/accounts/CodeEntry";
import { PhoneNumberForm } from "@/src/components/accounts/PhoneNumberForm";
import { RemovePhone } from "@/src/components/accounts/RemovePhone";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { useUserWrite } from "@/src/hooks/accounts";
import { useCodeRequest } from "@/src/hooks/code-request";
import { useMe } from "@/src/hooks/session";

export function SignInPhoneScreen({ navigation }: ScreenProps<"SignInPhone">): ReactNode {
  const { signInEmail, signInPhone } = useMe();
  const { last, awaited, request } = useCodeRequest("offerPhone");
  const confirm = useUserWrite("confirmPhone", "Phone number confirmed");
  const hasPassword = signInEmail !== null;
  const leave = (): void => navigation.goBack();
  const words = signInPhone
    ? {
        title: "Change your number",
        subtitle: `You sign in with ${displayPhone(signInPhone)} until the new one is confirmed.`,
      }
    : {
        title: "Add a number",
        subtitle: "You can then sign in by text, and hear of walk-ins while the app is closed.",
      };

  if (awaited) {
    return (
      <Screen width="narrow">
        <SectionCard
          icon="cellphone"
          title="Enter the code"
          subtitle="We texted 6 digits to this number."
        >
          <CodeEntry
            {...awaited.entry}
            submitLabel="Confirm"
            onCode={(code) => confirm.attempt({ code }).then(leave)}
          />
        </SectionCard>
      </Screen>
    );
  }
  return (
    <Screen width="narrow">
      <SectionCard icon="cellphone" {...words}>
        <PhoneNumberForm
          phone={last?.phone}
          askPassword={hasPassword}
          onNumber={(phone, password) => request({ phone, password })}
        />
      </SectionCard>
      {hasPassword && signInPhone !== null && <RemovePhone onRemoved={leave} />}
    </Screen>
  );
}
