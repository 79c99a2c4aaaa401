import { type ReactNode, useState } from "react";
import { reasonSchema } from "@/domain/passes/schemas";
import { problemText } from "@/src/api/errors";
import { Button, type ButtonProps } from "@/src/components/Button";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { TextField } from "@/src/components/form/TextField";
import { useAppForm } from "@/src/hooks/form";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: (reason: string) => Promise<unknown>;
}

/** A refusing button, which first asks why. */
export function ReasonButton({
  label,
  size,
  ...question
}: Question & Pick<ButtonProps, "label" | "size">): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="dangerOutlined" size={size} label={label} onPress={() => setAsking(true)} />
      {asking && <ReasonDialog {...question} onClose={() => setAsking(false)} />}
    </>
  );
}

function ReasonDialog({
  onConfirm,
  onClose,
  ...words
}: Question & { onClose: () => void }): ReactNode {
  const [problem, setProblem] = useState<string>();
  const form = useAppForm({
    schema: reasonSchema,
    defaultValues: { reason: "" },
    mode: "onChange",
    askBeforeDiscard: false,
  });
  const send = form.submit(({ reason }) =>
    onConfirm(reason).then(onClose, (error: unknown) => setProblem(problemText(error))),
  );
  return (
    <ConfirmDialog
      visible
      danger
      {...words}
      loading={form.formState.isSubmitting}
      confirmDisabled={!form.formState.isValid}
      error={problem}
      onConfirm={send}
      onCancel={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        autoFocus
        enterKeyHint="send"
        onSubmit={send}
      />
    </ConfirmDialog>
  );
}
