import { type ReactNode, useEffect } from "react";
import type { ScreenProps } from "@/app/navigation";
import { joinSchema } from "@/domain/communities/schemas";
import { FormFooter } from "@/src/components/form/FormFooter";
import { TextField } from "@/src/components/form/TextField";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { useJoinCommunity } from "@/src/hooks/communities";
import { useAppForm } from "@/src/hooks/form";
import { useMe } from "@/src/hooks/session";

export function JoinCommunityScreen({
  navigation,
  route,
}: ScreenProps<"JoinCommunity">): ReactNode {
  const linkedCode = route.params?.code ?? "";
  const join = useJoinCommunity();
  const { control, submit, resetField, setFocus } = useAppForm({
    schema: joinSchema,
    defaultValues: { inviteCode: linkedCode, unitLabel: useMe().address.unit },
  });

  // A poster's link can arrive while this screen is already open.
  useEffect(() => resetField("inviteCode", { defaultValue: linkedCode }), [linkedCode, resetField]);

  const send = submit(async (values) => {
    await join.attempt(values);
    navigation.popTo("Tabs", { screen: "Home" });
  });

  return (
    <Screen
      width="narrow"
      footer={
        <FormFooter
          submitLabel="Join"
          loading={join.pending}
          onSubmit={send}
          onCancel={() => navigation.goBack()}
        />
      }
    >
      <SectionCard
        icon="key-outline"
        title="Ask to join"
        subtitle="Get the code from your admin or a poster."
      >
        <TextField
          control={control}
          name="inviteCode"
          label="Invite code"
          kind="code"
          placeholder="8 letters and digits"
          enterKeyHint="next"
          onSubmit={() => setFocus("unitLabel")}
        />
        <TextField
          control={control}
          name="unitLabel"
          label="Unit"
          kind="name"
          placeholder="B-12"
          hint="Your house or flat. Leave it empty if you only work here."
          enterKeyHint="send"
          onSubmit={send}
        />
      </SectionCard>
      <Notice message="An admin sees your name and contact details, and approves your request." />
    </Screen>
  );
}
