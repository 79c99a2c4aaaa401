import { type ReactNode, useState } from "react";
import type { Pass } from "@/domain/passes/types";
import { Button, type ButtonProps } from "@/src/components/Button";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { usePassWrite } from "@/src/hooks/passes";
import { ReasonButton } from "./ReasonButton";

interface Props extends Pick<ButtonProps, "size"> {
  pass: Pass;
}

export function ApprovePass({ pass, size }: Props): ReactNode {
  const approve = usePassWrite("approvePass");
  return (
    <Button
      variant="good"
      size={size}
      icon="check"
      label="Approve"
      loading={approve.pending}
      onPress={() => approve.send({ passId: pass.id, version: pass.version })}
    />
  );
}

export function RejectPass({ pass, size }: Props): ReactNode {
  const reject = usePassWrite("rejectPass");
  return (
    <ReasonButton
      size={size}
      label="Reject"
      title="Reject this pass?"
      message={`${pass.hostName} will see your reason.`}
      confirmLabel="Reject pass"
      onConfirm={(reason) => reject.attempt({ passId: pass.id, reason })}
    />
  );
}

export function RevokePass({ pass }: Props): ReactNode {
  const revoke = usePassWrite("revokePass");
  return (
    <ReasonButton
      label="Revoke"
      title="Revoke this pass?"
      message={`It stops working at once, and ${pass.hostName} will see your reason.`}
      confirmLabel="Revoke pass"
      onConfirm={(reason) => revoke.attempt({ passId: pass.id, reason })}
    />
  );
}

export function CancelPass({ pass }: Props): ReactNode {
  const cancel = usePassWrite("cancelPass");
  const [asking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    await cancel.send({ passId: pass.id });
    setAsking(false);
  }

  return (
    <>
      <Button variant="dangerOutlined" label="Cancel pass" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        danger
        title="Cancel this pass?"
        message="Its code stops working at once. This can't be undone."
        confirmLabel="Cancel pass"
        cancelLabel="Keep pass"
        loading={cancel.pending}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
