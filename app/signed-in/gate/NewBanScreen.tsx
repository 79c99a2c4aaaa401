import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { banSchema } from "@/domain/gate/ban-schema";
import { FormFooter } from "@/src/components/form/FormFooter";
import { TextField } from "@/src/components/form/TextField";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { useAppForm } from "@/src/hooks/form";
import { useAddBan } from "@/src/hooks/gate";

export function NewBanScreen({ navigation, route }: ScreenProps<"NewBan">): ReactNode {
  const { communityId } = route.params;
  const add = useAddBan();
  const { control, submit } = useAppForm({
    schema: banSchema,
    defaultValues: { name: "", vehiclePlate: "", reason: "" },
  });
  const save = submit(async (terms) => {
    await add.attempt({ ...terms, communityId });
    navigation.popTo("Bans", { communityId });
  });

  return (
    <Screen
      width="narrow"
      footer={
        <FormFooter
          submitLabel="Add ban"
          loading={add.pending}
          onSubmit={save}
          onCancel={() => navigation.goBack()}
        />
      }
    >
      <SectionCard title="Who to stop" subtitle="A name, a plate or both. Either one is a match.">
        <TextField
          control={control}
          name="name"
          label="Name"
          kind="name"
          hint="Use the full name: anyone whose name has all of these words is stopped."
        />
        <TextField
          control={control}
          name="vehiclePlate"
          deps={["name"]}
          label="Vehicle plate"
          kind="code"
        />
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="Guards see it at the gate."
          onSubmit={save}
        />
      </SectionCard>
    </Screen>
  );
}
