import type { ReactNode } from "react";
import type { MyMembership } from "@/domain/communities/types";
import { useLeaveCommunity } from "@/src/hooks/communities";
import { EndingButton } from "./EndingButton";

interface Props {
  membership: MyMembership;
  onLeft: () => void;
}

export function LeaveCommunity({
  membership: { id, status, community },
  onLeft,
}: Props): ReactNode {
  const pending = status === "pending";
  const leave = useLeaveCommunity(
    pending ? "Request withdrawn" : `You left ${community.name}`,
    onLeft,
  );
  const words = pending
    ? {
        label: "Withdraw request",
        title: "Withdraw your request?",
        message: "You can ask again with the invite code.",
        confirmLabel: "Withdraw",
      }
    : {
        label: "Leave community",
        title: `Leave ${community.name}?`,
        message: "Your open passes and regulars there are cancelled. You keep your history.",
        confirmLabel: "Leave",
      };
  return (
    <EndingButton
      {...words}
      loading={leave.pending}
      attempt={() => leave.attempt({ membershipId: id })}
    />
  );
}
