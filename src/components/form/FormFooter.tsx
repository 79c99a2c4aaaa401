import type { ReactNode } from "react";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { Notice } from "@/src/components/Notice";
import { Stack } from "@/src/components/Stack";

interface Props {
  submitLabel: string;
  onSubmit: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  loading?: boolean;
  disabled?: boolean;
  /** A failure that belongs to no one field. */
  error?: string;
}

export function FormFooter({
  submitLabel,
  onSubmit,
  cancelLabel = "Cancel",
  onCancel,
  loading,
  disabled,
  error,
}: Props): ReactNode {
  return (
    <Stack gap="sm">
      {!!error && <Notice tone="danger" message={error} />}
      <ButtonRow>
        <Button variant="outlined" label={cancelLabel} onPress={onCancel} />
        <Button label={submitLabel} loading={loading} disabled={disabled} onPress={onSubmit} />
      </ButtonRow>
    </Stack>
  );
}
