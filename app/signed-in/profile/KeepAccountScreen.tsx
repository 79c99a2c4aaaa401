import type { ReactNode } from "react";
import { purgeTime } from "@/domain/accounts/deletion";
import { displayMoment } from "@/domain/common/time";
import { OtherWay } from "@/src/components/accounts/OtherWays";
import { Notice } from "@/src/components/Notice";
import { PillButton } from "@/src/components/PillButton";
import { SignInFrame } from "@/src/components/SignInFrame";
import { Text } from "@/src/components/Text";
import { useServices } from "@/src/context";
import { useUserWrite } from "@/src/hooks/accounts";
import { useMe } from "@/src/hooks/session";

export function KeepAccountScreen(): ReactNode {
  const { deletionRequestedAt } = useMe();
  const { session, locale } = useServices();
  const keep = useUserWrite("keepAccount", "Your account stays");
  return (
    <SignInFrame
      title="Your account is being deleted"
      footer={
        <OtherWay question="Still want it gone?" label="Sign out" onPress={session.signOut} />
      }
    >
      {!!deletionRequestedAt && (
        <Notice
          tone="warn"
          icon="timer-sand"
          message={`Your data will be erased after ${displayMoment(purgeTime(deletionRequestedAt), locale().timeZone)}.`}
        />
      )}
      <Text tone="soft">
        Until then you can keep your profile and history. You would need to join your communities
        again, and cancelled passes stay cancelled.
      </Text>
      <PillButton label="Keep my account" loading={keep.pending} onPress={() => keep.send({})} />
    </SignInFrame>
  );
}
