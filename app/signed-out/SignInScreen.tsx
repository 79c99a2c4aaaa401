import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation";
import { Credentials } from "@/src/components/accounts/Credentials";
import { EmailAndPassword } from "@/src/components/accounts/EmailAndPassword";
import { OtherWay, PhoneOffer } from "@/src/components/accounts/OtherWays";
import { Button } from "@/src/components/Button";
import { SignInFrame } from "@/src/components/SignInFrame";
import { useCredentialsForm, useSignInBy } from "@/src/hooks/accounts";
import { space } from "@/src/theme";
import { signInForm } from "@/src/validations/accounts";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const form = useCredentialsForm(signInForm, { email: "", password: "" }, useSignInBy("signIn"));
  const email = useWatch({ control: form.control, name: "email" });
  return (
    <SignInFrame
      title="Sign in"
      subtitle="Visitor passes for your community's gate."
      footer={
        <OtherWay
          question="New here?"
          label="Sign up"
          onPress={() => navigation.navigate("SignUp")}
        />
      }
    >
      <Credentials form={form} submitLabel="Sign in">
        <EmailAndPassword form={form} />
        <Button
          variant="text"
          size="small"
          label="Forgot password?"
          style={{ alignSelf: "flex-end", margin: -space.md, marginBottom: -space.sm }}
          onPress={() => navigation.navigate("ResetPassword", { email })}
        />
      </Credentials>
      <PhoneOffer onPress={() => navigation.navigate("PhoneSignIn")} />
    </SignInFrame>
  );
}
