import { type ReactNode, useState } from "react";
import { problemText } from "@/src/api/errors";
import { Button } from "@/src/components/Button";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";

interface Props {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  loading: boolean;
  attempt: () => Promise<unknown>;
}

/** Asks before a membership ends. A refusal, such as the last admin's, shows in the dialog. */
export function EndingButton({ label, attempt, ...dialog }: Props): ReactNode {
  const [asking, setAsking] = useState<{ error?: string } | null>(null);
  const confirm = (): Promise<void> =>
    attempt().then(
      () => setAsking(null),
      (error: unknown) => setAsking({ error: problemText(error) }),
    );
  return (
    <>
      <Button
        variant="dangerText"
        icon="account-remove-outline"
        label={label}
        onPress={() => setAsking({})}
      />
      <ConfirmDialog
        danger
        visible={asking !== null}
        error={asking?.error}
        onConfirm={confirm}
        onCancel={() => setAsking(null)}
        {...dialog}
      />
    </>
  );
}
