import { type ReactNode, useState } from "react";
import type { Regular } from "@/domain/regulars/types";
import { Button, type ButtonProps } from "@/src/components/Button";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { LinkRow } from "@/src/components/LinkRow";
import { ReasonButton } from "@/src/components/passes/ReasonButton";
import { useRegularWrite } from "@/src/hooks/regulars";

interface Props extends Pick<ButtonProps, "size"> {
  regular: Regular;
}

export function ApproveRegular({ regular, size }: Props): ReactNode {
  const { send, pending } = useRegularWrite("approveRegular");
  const approve = (): unknown => send({ regularId: regular.id, version: regular.version });
  return (
    <Button
      variant="good"
      size={size}
      icon="check"
      label="Approve"
      loading={pending}
      onPress={approve}
    />
  );
}

/** An admin's "no": to a pending regular a rejection, to an approved one a revocation. */
export function RefuseRegular({ regular, size }: Props): ReactNode {
  const pending = regular.status === "pending";
  const refuse = useRegularWrite(pending ? "rejectRegular" : "revokeRegular");
  const label = pending ? "Reject" : "Revoke";
  return (
    <ReasonButton
      size={size}
      label={label}
      title={`${label} this regular?`}
      message={`Its code won't work at the gate, and ${regular.hostName} will see your reason.`}
      confirmLabel={`${label} regular`}
      onConfirm={(reason) => refuse.attempt({ regularId: regular.id, reason })}
    />
  );
}

export function PauseRegular({ regular: { id, paused } }: Props): ReactNode {
  const { send, pending } = useRegularWrite(paused ? "resumeRegular" : "pauseRegular");
  return (
    <LinkRow
      icon={paused ? "play" : "pause"}
      label={paused ? "Resume" : "Pause"}
      hint={paused ? "Their code works again" : "For a holiday. Their code is kept"}
      loading={pending}
      onPress={() => send({ regularId: id })}
    />
  );
}

const FINAL_STEPS = {
  recodeRegular: {
    row: { icon: "qrcode", label: "New code", hint: "If theirs was lost or passed on" },
    question: {
      title: "Make a new code?",
      message: "The old code and link stop working at once.",
      confirmLabel: "Make new code",
    },
  },
  endRegular: {
    row: { icon: "cancel", label: "End regular", danger: true },
    question: {
      title: "End this regular?",
      message: "Their code stops working at once. This can't be undone.",
      confirmLabel: "End regular",
      danger: true,
    },
  },
} as const;

/** What can't be taken back, so it asks first. */
export function FinalStep({
  regular,
  step,
}: Props & { step: keyof typeof FINAL_STEPS }): ReactNode {
  const { send, pending } = useRegularWrite(step);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <LinkRow {...FINAL_STEPS[step].row} onPress={() => setAsking(true)} />
      <ConfirmDialog
        {...FINAL_STEPS[step].question}
        visible={asking}
        loading={pending}
        onConfirm={() => send({ regularId: regular.id }).then(close)}
        onCancel={close}
      />
    </>
  );
}
