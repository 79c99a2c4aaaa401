import type { ReactNode } from "react";
import { ProfileFields } from "@/src/components/accounts/ProfileFields";
import { FormFooter } from "@/src/components/form/FormFooter";
import { Hero } from "@/src/components/Hero";
import { Screen } from "@/src/components/Screen";
import { useProfileForm } from "@/src/hooks/accounts";
import { useMe, useSession } from "@/src/hooks/session";

export function ProfileSetupScreen(): ReactNode {
  const me = useMe();
  const { signOut } = useSession();
  const form = useProfileForm({
    ...me,
    phone: me.phone || (me.signInPhone ?? ""),
    contactEmail: me.contactEmail || (me.signInEmail ?? ""),
  });
  return (
    <Screen
      hero={<Hero title="Welcome" line="Only your name is needed. The rest can wait." />}
      footer={
        <FormFooter
          submitLabel="Continue"
          cancelLabel="Sign out"
          loading={form.sending}
          onSubmit={form.submit}
          onCancel={signOut}
        />
      }
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
