import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import type { DirectoryEntry } from "@/domain/communities/types";
import { walkInSchema } from "@/domain/walk-ins/schemas";
import { Button } from "@/src/components/Button";
import { useBinding } from "@/src/components/form/bind";
import { FormFooter } from "@/src/components/form/FormFooter";
import { TextField } from "@/src/components/form/TextField";
import { haptics } from "@/src/components/haptics";
import { MemberRow } from "@/src/components/MemberRow";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { Suggestions } from "@/src/components/Suggestions";
import { showToast } from "@/src/components/toast";
import { HostFinder } from "@/src/components/walk-ins/HostFinder";
import { useAppForm } from "@/src/hooks/form";
import { useCreateWalkIn } from "@/src/hooks/walk-ins";

const USUAL_PURPOSES = ["Delivery", "Visit", "Taxi", "Repairs"];

export function NewWalkInScreen({ navigation, route }: ScreenProps<"NewWalkIn">): ReactNode {
  const { communityId } = route.params;
  const create = useCreateWalkIn();
  const [host, setHost] = useState<DirectoryEntry>();
  const form = useAppForm({
    schema: walkInSchema,
    defaultValues: { hostUserId: "", visitorName: "", purpose: "", vehiclePlate: "" },
  });
  const { control } = form;
  const hostField = useBinding({ control, name: "hostUserId" }, "");
  const purpose = useBinding({ control, name: "purpose" }, "");

  function choose(chosen?: DirectoryEntry): void {
    haptics.tick();
    setHost(chosen);
    hostField.change(chosen?.userId ?? "");
    if (chosen && !form.getValues("visitorName")) form.setFocus("visitorName");
  }

  const send = form.submit(async (values) => {
    const { visitors } = await create.attempt({ communityId, ...values });
    // The console may be scrolled so that the request's red card is out of sight.
    if (visitors.some(({ ban }) => ban)) {
      haptics.error();
      showToast(`${values.visitorName} is on the ban list. Do not admit them.`, { tone: "danger" });
    }
    navigation.goBack();
  });

  const footer = (
    <FormFooter
      submitLabel="Send request"
      loading={create.pending}
      onSubmit={send}
      onCancel={navigation.goBack}
    />
  );
  return (
    <Screen width="narrow" footer={footer}>
      <SectionCard title="Resident to visit">
        {host ? (
          <MemberRow
            name={host.fullName}
            line={host.unitLabel}
            right={<Button size="small" variant="text" label="Change" onPress={() => choose()} />}
          />
        ) : (
          <HostFinder communityId={communityId} onPick={choose} />
        )}
        {!!hostField.error && <Notice tone="danger" message={hostField.error} />}
      </SectionCard>
      <SectionCard title="Visitor">
        <TextField
          control={control}
          name="visitorName"
          label="Visitor name"
          kind="name"
          autoComplete="off"
          enterKeyHint="next"
          onSubmit={() => form.setFocus("purpose")}
        />
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          enterKeyHint="send"
          onSubmit={send}
        />
        <Suggestions items={USUAL_PURPOSES} chosen={purpose.value} onPick={purpose.pick} />
        <TextField
          control={control}
          name="vehiclePlate"
          label="Vehicle plate"
          kind="code"
          optional
          enterKeyHint="send"
          onSubmit={send}
        />
      </SectionCard>
    </Screen>
  );
}
