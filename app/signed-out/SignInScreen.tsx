import { type ReactNode, useContext } from "react";
import { useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation";
import { Invited } from "@/app/navigation/waiting-link";
import { Credentials } from "@/src/components/accounts/Credentials";
import { EmailAndPassword } from "@/src/components/accounts/EmailAndPassword";
import { OtherWay, PhoneOffer } from "@/src/components/accounts/OtherWays";
import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { SignInFrame } from "@/src/components/SignInFrame";
import { useCredentialsForm, useSignInBy } from "@/src/hooks/accounts";
import { space } from "@/src/theme";
import { signInForm } from "@/src/validations/accounts";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const form = useCredentialsForm(signInForm, { email: "", password: "" }, useSignInBy("signIn"));
  const email = useWatch({ control: form.control, name: "email" });
  const invited = useContext(Invited);
  const signUp = (): void => navigation.navigate("SignUp");
  return (
    <SignInFrame
      title="Sign in"
      subtitle="Visitor passes for your community's gate."
      footer={!invited && <OtherWay question="New here?" label="Sign up" onPress={signUp} />}
    >
      {invited && (
        <Notice
          title="Your invitation opens next"
          message="New here? Make an account first."
          action={{ label: "Sign up", onPress: signUp }}
        />
      )}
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
