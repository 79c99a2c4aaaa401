import type { ReactNode } from "react";
import type { Pass } from "@/domain/passes/types";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { SectionCard } from "@/src/components/SectionCard";
import { useMe } from "@/src/hooks/session";
import { useConfirmWalkIn, useDeclineWalkIn } from "@/src/hooks/walk-ins";
import { TimeLeft } from "./TimeLeft";

export function AnswerButtons({ passId }: { passId: string }): ReactNode {
  const confirm = useConfirmWalkIn();
  const decline = useDeclineWalkIn();
  return (
    <ButtonRow>
      <Button
        variant="dangerOutlined"
        label="Decline"
        loading={decline.pending}
        disabled={confirm.pending}
        onPress={() => decline.send({ passId })}
      />
      <Button
        variant="good"
        icon="check"
        label="Confirm"
        loading={confirm.pending}
        disabled={decline.pending}
        onPress={() => confirm.send({ passId })}
      />
    </ButtonRow>
  );
}

/** For Pass detail. It shows only to the host of a walk-in that waits. */
export function WalkInAnswer({ pass }: { pass: Pass }): ReactNode {
  const mine = useMe().id === pass.hostUserId;
  if (!mine || pass.origin !== "walk_in" || pass.status !== "pending") return null;
  return (
    <SectionCard title="At the gate now" icon="walk" right={<TimeLeft until={pass.endAt} />}>
      <AnswerButtons passId={pass.id} />
    </SectionCard>
  );
}
