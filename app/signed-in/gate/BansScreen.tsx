import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import type { Ban } from "@/domain/gate/types";
import { CardList } from "@/src/components/CardList";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { BanCard, banTitle } from "@/src/components/gate/BanCard";
import { Text } from "@/src/components/Text";
import { useServices } from "@/src/context";
import { useBans, useLiftBan } from "@/src/hooks/gate";
import { useMembership } from "@/src/hooks/memberships";

export function BansScreen({ navigation, route }: ScreenProps<"Bans">): ReactNode {
  const { communityId } = route.params;
  const { timeZone } = useServices().locale();
  const membership = useMembership(communityId);
  const isAdmin = membership?.role === "admin";
  const bans = useBans(communityId);
  const lift = useLiftBan();
  const [lifting, setLifting] = useState<Ban | null>(null);

  async function confirmLift(ban: Ban): Promise<void> {
    await lift.send({ communityId, banId: ban.id });
    setLifting(null);
  }

  return (
    <>
      <CardList
        {...bans}
        header={
          !!bans.items?.length && (
            <Text tone="soft">
              The gate stops these names and plates on any pass. Residents never see this list.
            </Text>
          )
        }
        empty={{
          icon: "shield-check-outline",
          title: "Nobody is banned",
          message: "When an admin bans a name or a plate, the gate stops it on any pass.",
        }}
        action={
          isAdmin
            ? {
                label: "New ban",
                icon: "plus",
                onPress: () => navigation.navigate("NewBan", { communityId }),
              }
            : undefined
        }
        keyOf={(ban) => ban.id}
        renderItem={(ban) => (
          <BanCard
            ban={ban}
            zone={membership?.community.timeZone ?? timeZone}
            onLift={isAdmin ? () => setLifting(ban) : undefined}
          />
        )}
      />
      {lifting && (
        <ConfirmDialog
          visible
          title="Lift this ban?"
          message={`The gate will no longer stop ${banTitle(lifting)}.`}
          confirmLabel="Lift ban"
          danger
          loading={lift.pending}
          onConfirm={() => confirmLift(lifting)}
          onCancel={() => setLifting(null)}
        />
      )}
    </>
  );
}
