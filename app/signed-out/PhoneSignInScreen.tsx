import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { CodeEntry } from "@/src/components/accounts/CodeEntry";
import { PhoneNumberForm } from "@/src/components/accounts/PhoneNumberForm";
import { SignInFrame } from "@/src/components/SignInFrame";
import { useSignInBy } from "@/src/hooks/accounts";
import { useCodeRequest } from "@/src/hooks/code-request";

export function PhoneSignInScreen({ navigation }: ScreenProps<"PhoneSignIn">): ReactNode {
  const { last, awaited, request } = useCodeRequest("requestPhoneCode");
  const verify = useSignInBy("verifyPhoneCode");
  if (awaited) {
    const { challengeId } = awaited.answer;
    return (
      <SignInFrame
        title="Enter the code"
        subtitle="We texted 6 digits to this number."
        onBack={awaited.entry.onEdit}
      >
        <CodeEntry
          {...awaited.entry}
          submitLabel="Continue"
          onCode={(code) => verify({ challengeId, code })}
        />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame
      title="Your phone number"
      subtitle="We'll text you a code. A new number gets a new account."
      onBack={() => navigation.goBack()}
    >
      <PhoneNumberForm phone={last?.phone} onNumber={(phone) => request({ phone })} />
    </SignInFrame>
  );
}
