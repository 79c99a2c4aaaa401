import type { ComponentProps, ReactNode } from "react";
import type { Invitation, InvitationState } from "@/domain/roster/types";
import { Button } from "@/src/components/Button";
import { StatusBadge } from "@/src/components/StatusBadge";
import { RosterLine } from "./RosterLine";

const LOOKS: Record<InvitationState, ComponentProps<typeof StatusBadge>> = {
  queued: { label: "Sending", tone: "warn", icon: "email-fast-outline" },
  held: { label: "Sends later", tone: "warn", icon: "timer-sand" },
  sent: { label: "Sent", tone: "info", icon: "email-check-outline" },
  refused: { label: "Undeliverable", tone: "danger", icon: "email-alert-outline" },
  expired: { label: "Expired", tone: "quiet", icon: "clock-remove-outline" },
  accepted: { label: "Accepted", tone: "good" },
  withdrawn: { label: "Withdrawn", tone: "quiet", icon: "email-remove-outline" },
};

interface Props {
  invitation: Invitation;
  resending: boolean;
  onResend: () => void;
  onWithdraw: () => void;
}

export function InvitationLine({ invitation, resending, onResend, onWithdraw }: Props): ReactNode {
  const { state, sentTo, phone } = invitation;
  const texted = state === "sent" && sentTo === phone;
  return (
    <RosterLine
      person={invitation}
      badge={
        texted ? (
          <StatusBadge label="Sent by SMS" tone="info" icon="message-text-outline" />
        ) : (
          <StatusBadge {...LOOKS[state]} />
        )
      }
      actions={
        state !== "accepted" && (
          <>
            {state !== "withdrawn" && (
              <Button variant="dangerText" size="small" label="Withdraw" onPress={onWithdraw} />
            )}
            <Button
              variant="tonal"
              size="small"
              label="Resend"
              loading={resending}
              onPress={onResend}
            />
          </>
        )
      }
    />
  );
}
