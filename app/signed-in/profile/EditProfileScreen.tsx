import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { ProfileFields } from "@/src/components/accounts/ProfileFields";
import { FormFooter } from "@/src/components/form/FormFooter";
import { Screen } from "@/src/components/Screen";
import { useProfileForm } from "@/src/hooks/accounts";
import { useMe } from "@/src/hooks/session";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactNode {
  const leave = (): void => navigation.goBack();
  const form = useProfileForm(useMe(), leave);
  return (
    <Screen
      footer={
        <FormFooter
          submitLabel="Save"
          loading={form.sending}
          onSubmit={form.submit}
          onCancel={leave}
        />
      }
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
