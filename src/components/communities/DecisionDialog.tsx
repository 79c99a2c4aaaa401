import type { ReactNode } from "react";
import { countOf } from "@/domain/common/text";
import type { MemberDetails } from "@/domain/communities/types";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { useDecideMemberships } from "@/src/hooks/communities";

export interface Decision {
  decision: "approved" | "rejected";
  requests: MemberDetails[];
}

interface Props extends Decision {
  communityId: string;
  onClose: () => void;
}

/** A guard or an admin must not slip in unnoticed among fifty residents. */
function approvalMessage(requests: MemberDetails[]): string {
  const staff = (["guard", "admin"] as const).flatMap((role) => {
    const { length } = requests.filter((request) => request.role === role);
    return length > 0 ? [countOf(length, role)] : [];
  });
  const warning = staff.length > 0 ? ` That includes ${staff.join(" and ")}.` : "";
  return `They join with the roles and units on their cards.${warning}`;
}

export function DecisionDialog({ communityId, decision, requests, onClose }: Props): ReactNode {
  const decide = useDecideMemberships();
  const approving = decision === "approved";
  const verb = approving ? "Approve" : "Reject";
  const whom = requests.length === 1 ? requests[0]?.fullName : countOf(requests.length, "request");

  async function confirm(): Promise<void> {
    await decide.send({ communityId, decision, membershipIds: requests.map(({ id }) => id) });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      danger={!approving}
      title={`${verb} ${whom}?`}
      message={approving ? approvalMessage(requests) : "They are told, and can ask again."}
      confirmLabel={verb}
      loading={decide.pending}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
