import type { ReactNode } from "react";
import { OtherWay } from "@/src/components/accounts/OtherWays";
import { AddressFields, ContactFields } from "@/src/components/accounts/ProfileFields";
import { Divider } from "@/src/components/Divider";
import { PillButton } from "@/src/components/PillButton";
import { SignInFrame } from "@/src/components/SignInFrame";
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
    <SignInFrame
      title="Profile setup"
      subtitle="Guards see your name on your passes. Admins can use the rest to reach you."
      footer={<OtherWay question="Not you?" label="Sign out" onPress={signOut} />}
    >
      <ContactFields form={form} />
      <Divider />
      <AddressFields form={form} />
      <PillButton label="Continue" loading={form.sending} onPress={form.submit} />
    </SignInFrame>
  );
}
