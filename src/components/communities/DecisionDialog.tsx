import type { ReactNode } from "react";
import { countOf } from "@/domain/common/text";
import type { MemberDetails } from "@/domain/communities/types";
import { isUnlikeRoster } from "@/domain/roster/names";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { Notice } from "@/src/components/Notice";
import { useDecideMemberships } from "@/src/hooks/communities";

export interface Decision {
  decision: "approved" | "rejected";
  requests: MemberDetails[];
}

interface Props extends Decision {
  communityId: string;
  onClose: () => void;
}

/** A guard, an admin or someone with another's invitation must not slip in among fifty residents. */
function warningsAbout(requests: MemberDetails[]): string[] {
  const staff = (["guard", "admin"] as const).flatMap((role) => {
    const { length } = requests.filter((request) => request.role === role);
    return length > 0 ? [countOf(length, role)] : [];
  });
  const unlike = requests.filter(isUnlikeRoster).length;
  return [
    staff.length > 0 && `This includes ${staff.join(" and ")}.`,
    unlike > 0 && `${countOf(unlike, "person has", "people have")} a name unlike the roster's.`,
  ].filter((warning) => warning !== false);
}

export function DecisionDialog({ communityId, decision, requests, onClose }: Props): ReactNode {
  const decide = useDecideMemberships();
  const approving = decision === "approved";
  const warnings = approving ? warningsAbout(requests) : [];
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
      message={
        approving
          ? "They join with the roles and units on their cards."
          : "They are told, and can ask again."
      }
      confirmLabel={verb}
      loading={decide.pending}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {warnings.length > 0 && <Notice tone="warn" message={warnings.join(" ")} />}
    </ConfirmDialog>
  );
}
