import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { AddressFields, ContactFields } from "@/src/components/accounts/ProfileFields";
import { CardGrid } from "@/src/components/CardGrid";
import { FormFooter } from "@/src/components/form/FormFooter";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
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
      <CardGrid maxColumns={2}>
        <SectionCard title="Contact" icon="account-outline">
          <ContactFields form={form} />
        </SectionCard>
        <SectionCard title="Address" icon="home-outline">
          <AddressFields form={form} />
        </SectionCard>
      </CardGrid>
    </Screen>
  );
}
