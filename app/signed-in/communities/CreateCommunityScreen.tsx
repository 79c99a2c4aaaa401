import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { settingsSchema } from "@/domain/communities/schemas";
import { CommunityFields } from "@/src/components/communities/CommunityFields";
import { FormFooter } from "@/src/components/form/FormFooter";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { useServices } from "@/src/context";
import { useCreateCommunity } from "@/src/hooks/communities";
import { useAppForm } from "@/src/hooks/form";

export function CreateCommunityScreen({ navigation }: ScreenProps<"CreateCommunity">): ReactNode {
  const { timeZone } = useServices().locale();
  const create = useCreateCommunity();
  const { control, submit } = useAppForm({
    schema: settingsSchema,
    defaultValues: {
      name: "",
      address: "",
      timeZone,
      requiresPassApproval: false,
      allowsReentry: false,
    },
  });

  const save = submit(async (values) => {
    const { id } = await create.attempt(values);
    navigation.replace("Community", { communityId: id });
  });

  return (
    <Screen
      footer={
        <FormFooter
          submitLabel="Create"
          loading={create.pending}
          onSubmit={save}
          onCancel={() => navigation.goBack()}
        />
      }
    >
      <CommunityFields control={control} />
      <Notice message="You become its admin, and can change all of this later." />
    </Screen>
  );
}
