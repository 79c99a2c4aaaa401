import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Credentials } from "@/src/components/accounts/Credentials";
import { NEW_PASSWORD } from "@/src/components/accounts/EmailAndPassword";
import { TextField } from "@/src/components/form/TextField";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { useCredentialsForm } from "@/src/hooks/accounts";
import { useWrite } from "@/src/hooks/write";
import { changePasswordForm } from "@/src/validations/accounts";

const BLANK = { currentPassword: "", password: "" };

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactNode {
  const change = useWrite("changePassword", { done: "Password changed" });
  const form = useCredentialsForm(changePasswordForm, BLANK, async (values) => {
    await change.attempt(values);
    navigation.goBack();
  });
  const shared = { large: true, control: form.control };
  return (
    <Screen width="narrow">
      <SectionCard
        icon="lock-outline"
        title="Choose a new password"
        subtitle="Your other devices will be signed out."
      >
        <Credentials form={form} submitLabel="Save password">
          <TextField
            {...shared}
            name="currentPassword"
            label="Current password"
            kind="password"
            {...form.before("password")}
          />
          <TextField {...shared} name="password" {...NEW_PASSWORD} {...form.last} />
        </Credentials>
      </SectionCard>
    </Screen>
  );
}
