import { type ReactNode, useState } from "react";
import { Button } from "@/src/components/Button";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { TextField } from "@/src/components/form/TextField";
import { useCredentialsForm, useUserWrite } from "@/src/hooks/accounts";
import { removePhoneForm } from "@/src/validations/accounts";

export function RemovePhone({ onRemoved }: { onRemoved: () => void }): ReactNode {
  const [asking, setAsking] = useState(false);
  const remove = useUserWrite("removePhone", "Phone number removed");
  const form = useCredentialsForm(removePhoneForm, { password: "" }, (values) =>
    remove.attempt(values).then(onRemoved),
  );
  return (
    <>
      <Button variant="dangerText" label="Remove my number" onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title="Remove your number?"
        message="It will get no more codes or walk-ins, and your other devices will be signed out."
        confirmLabel="Remove"
        loading={form.sending}
        error={form.problem}
        onConfirm={form.submit}
        onCancel={() => setAsking(false)}
      >
        <TextField
          control={form.control}
          name="password"
          label="Password"
          kind="password"
          {...form.last}
        />
      </ConfirmDialog>
    </>
  );
}
