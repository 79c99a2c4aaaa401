import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { updateFields } from "@/domain/inbox/routes";
import { FormFooter } from "@/src/components/form/FormFooter";
import { TextField } from "@/src/components/form/TextField";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { useAppForm } from "@/src/hooks/form";
import { usePostUpdate } from "@/src/hooks/inbox";
import { useMembership } from "@/src/hooks/memberships";

export function PostUpdateScreen({ navigation, route }: ScreenProps<"PostUpdate">): ReactNode {
  const { communityId } = route.params;
  const name = useMembership(communityId)?.community.name ?? "the community";
  const post = usePostUpdate();
  const { control, submit } = useAppForm({
    schema: updateFields,
    defaultValues: { title: "", body: "" },
  });

  const send = submit(async (values) => {
    await post.attempt({ communityId, ...values });
    navigation.goBack();
  });

  return (
    <Screen
      width="narrow"
      footer={
        <FormFooter
          submitLabel="Post"
          loading={post.pending}
          onSubmit={send}
          onCancel={() => navigation.goBack()}
        />
      }
    >
      <SectionCard
        icon="bullhorn-outline"
        title={`To everyone in ${name}`}
        subtitle="Members read it in Notifications. It can't be changed once posted."
      >
        <TextField control={control} name="title" label="Title" placeholder="Water off on Friday" />
        <TextField control={control} name="body" label="Message" multiline lines={8} />
      </SectionCard>
    </Screen>
  );
}
