import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { displayPhone } from "@/domain/common/phone";
import { visitorsTitle } from "@/domain/passes/wording";
import { WALK_IN_LABELS, walkInState } from "@/domain/walk-ins/rules";
import type { WalkIn, WalkInState } from "@/domain/walk-ins/types";
import { Button } from "@/src/components/Button";
import { BanNotice } from "@/src/components/gate/BanNotice";
import { RequestCard } from "@/src/components/RequestCard";
import { StatusBadge } from "@/src/components/StatusBadge";
import { showToast } from "@/src/components/toast";
import { useAskAnotherHost, useCloseWalkIn } from "@/src/hooks/walk-ins";
import type { Tone } from "@/src/theme";
import { TimeLeft } from "./TimeLeft";

const TONES: Record<WalkInState, Tone> = {
  waiting: "warn",
  confirmed: "good",
  declined: "danger",
  unanswered: "quiet",
  closed: "quiet",
};

export function WalkInCard({ walkIn, onOpen }: { walkIn: WalkIn; onOpen: () => void }): ReactNode {
  const { visitors, hostName, unitLabel, hostPhone } = walkIn;
  const state = walkInState(walkIn);
  const banned = visitors.find((visitor) => visitor.ban);
  const admissible = state === "confirmed" && !banned;
  return (
    <RequestCard
      name={visitorsTitle(visitors)}
      tone={banned && "danger"}
      line={[unitLabel, hostName, walkIn.purpose].filter(Boolean).join(" · ")}
      badges={
        <>
          <StatusBadge
            label={WALK_IN_LABELS[state]}
            tone={banned && state === "confirmed" ? "quiet" : TONES[state]}
          />
          {state === "waiting" && <TimeLeft until={walkIn.endAt} />}
        </>
      }
      rows={hostPhone ? [{ label: "Host's phone", value: displayPhone(hostPhone) }] : []}
      actions={state === "waiting" && <WhileWaiting walkIn={walkIn} />}
    >
      {banned && <BanNotice pass={walkIn} visitor={banned} />}
      {admissible && <Button variant="good" icon="login" label="Open pass" onPress={onOpen} />}
    </RequestCard>
  );
}

function dial(phone: string): void {
  openURL(`tel:${phone}`).catch(() => showToast("This device can't make calls", { tone: "warn" }));
}

function WhileWaiting({ walkIn }: { walkIn: WalkIn }): ReactNode {
  const { id: passId, hostName, hostPhone, housemates } = walkIn;
  const close = useCloseWalkIn();
  const askAnother = useAskAnotherHost();
  const busy = close.pending || askAnother.pending;
  return (
    <>
      <Button
        size="small"
        variant="dangerText"
        label="Close request"
        loading={close.pending}
        disabled={busy}
        onPress={() => close.send({ passId })}
      />
      {!!hostPhone && (
        <Button
          size="small"
          variant="tonal"
          icon="phone-outline"
          label="Call"
          aria-label={`Call ${hostName}`}
          onPress={() => dial(hostPhone)}
        />
      )}
      {housemates.map(({ userId: hostUserId, fullName }) => (
        <Button
          key={hostUserId}
          size="small"
          variant="outlined"
          icon="account-switch-outline"
          label={`Ask ${fullName} instead`}
          loading={askAnother.pendingInput?.hostUserId === hostUserId}
          disabled={busy}
          onPress={() => askAnother.send({ passId, hostUserId })}
        />
      ))}
    </>
  );
}
