import { type ReactNode, useState } from "react";
import type { BanMatch, Pass, Visitor } from "@/domain/passes/types";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { Notice } from "@/src/components/Notice";
import { useClearNamesake } from "@/src/hooks/gate";
import { useMembership } from "@/src/hooks/memberships";

interface Props {
  pass: Pass;
  visitor: Visitor;
}

/** Why a visitor is blocked, if they are. An admin can clear one who only shares the name. */
export function BanNotice({ pass, visitor }: Props): ReactNode {
  return visitor.ban ? <Match pass={pass} visitor={visitor} ban={visitor.ban} /> : null;
}

function Match({ pass, visitor, ban }: Props & { ban: BanMatch }): ReactNode {
  const { communityId } = pass;
  const [asking, setAsking] = useState(false);
  const clear = useClearNamesake();
  const mayClear = useMembership(communityId)?.role === "admin" && ban.matchedBy === "name";

  async function confirm(): Promise<void> {
    await clear.send({ communityId, banId: ban.banId, passId: pass.id, visitorId: visitor.id });
    setAsking(false);
  }

  return (
    <>
      <Notice
        tone="danger"
        icon="cancel"
        title={`Banned ${ban.matchedBy}`}
        message={ban.reason}
        action={
          mayClear ? { label: "Not the same person", onPress: () => setAsking(true) } : undefined
        }
      />
      <ConfirmDialog
        visible={asking}
        title={`Clear ${visitor.name}?`}
        message="This visitor can then come in. The ban stays for anyone else of that name."
        confirmLabel="Clear visitor"
        loading={clear.pending}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
