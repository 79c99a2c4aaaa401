import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Credentials } from "@/src/components/accounts/Credentials";
import { EmailAndPassword } from "@/src/components/accounts/EmailAndPassword";
import { OtherWay, PhoneOffer } from "@/src/components/accounts/OtherWays";
import { SignInFrame } from "@/src/components/SignInFrame";
import { useCredentialsForm, useSignInBy } from "@/src/hooks/accounts";
import { signUpForm } from "@/src/validations/accounts";

export function SignUpScreen({ navigation }: ScreenProps<"SignUp">): ReactNode {
  const form = useCredentialsForm(signUpForm, { email: "", password: "" }, useSignInBy("signUp"));
  return (
    <SignInFrame
      title="Sign up"
      subtitle="One account for every community that you live or work in."
      footer={
        <OtherWay
          question="Have an account?"
          label="Sign in"
          onPress={() => navigation.popTo("SignIn")}
        />
      }
    >
      <Credentials form={form} submitLabel="Create account">
        <EmailAndPassword choosing form={form} />
      </Credentials>
      <PhoneOffer onPress={() => navigation.navigate("PhoneSignIn")} />
    </SignInFrame>
  );
}
