import type { ReactNode } from "react";
import type { DeviceSignIn } from "@/domain/accounts/types";
import { displayMoment } from "@/domain/common/time";
import { Button } from "@/src/components/Button";
import { Pill } from "@/src/components/Pill";
import { RequestCard } from "@/src/components/RequestCard";
import { useServices } from "@/src/context";
import { useWrite } from "@/src/hooks/write";

export function DeviceCard({ signIn }: { signIn: DeviceSignIn }): ReactNode {
  const { timeZone } = useServices().locale();
  const end = useWrite("endSignIn", { done: "Device signed out" });
  const { id, device, current, createdAt, lastActiveAt } = signIn;
  return (
    <RequestCard
      name={device}
      icon={/Android|iOS/.test(device) ? "cellphone" : "laptop"}
      badges={current && <Pill tone="good" icon="check" label="This device" />}
      rows={[
        { label: "Signed in", value: displayMoment(createdAt, timeZone) },
        { label: "Last active", value: current ? "Now" : displayMoment(lastActiveAt, timeZone) },
      ]}
      actions={
        !current && (
          <Button
            variant="dangerOutlined"
            size="small"
            label="Sign out"
            loading={end.pending}
            onPress={() => end.send({ signInId: id })}
          />
        )
      }
    />
  );
}
