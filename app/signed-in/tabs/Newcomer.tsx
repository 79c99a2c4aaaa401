import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import type { MyMembership } from "@/domain/communities/types";
import { ConfirmEmailBanner } from "@/src/components/accounts/ConfirmEmailBanner";
import { BannerCard } from "@/src/components/BannerCard";
import { Card } from "@/src/components/Card";
import { Divider } from "@/src/components/Divider";
import { EmptyState } from "@/src/components/EmptyState";
import { LinkRow } from "@/src/components/LinkRow";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { useMemberships } from "@/src/hooks/memberships";

/** Home for someone who isn't an approved member here yet. */
function NewcomerHome({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const { query } = useMemberships();
  return (
    <Screen
      width="narrow"
      onRefresh={() => query.refetch()}
      action={{ label: "New pass", icon: "plus", onPress: () => navigation.navigate("NewPass") }}
    >
      <ConfirmEmailBanner />
      {children}
      <Card>
        <LinkRow
          icon="key-outline"
          label="Join with an invite code"
          hint="Your property manager has it"
          onPress={() => navigation.navigate("JoinCommunity")}
        />
        <Divider />
        <LinkRow
          icon="home-plus-outline"
          label="Create community"
          hint="You become its admin"
          onPress={() => navigation.navigate("CreateCommunity")}
        />
      </Card>
    </Screen>
  );
}

export function NoCommunity(): ReactNode {
  return (
    <NewcomerHome>
      <EmptyState
        icon="home-city-outline"
        title="Join or create a community"
        message="Link your profile to where you live or work, and you can invite visitors through its gate."
      />
    </NewcomerHome>
  );
}

export function AwaitingApproval({ membership }: { membership: MyMembership }): ReactNode {
  const { community, unitLabel } = membership;
  const request = unitLabel ? `your request for unit ${unitLabel}` : "your request";
  return (
    <NewcomerHome>
      <BannerCard title={community.name} line={community.address} lineIcon="map-marker-outline">
        <Notice
          tone="warn"
          icon="clock-outline"
          title="Waiting for approval"
          message={`The admins have ${request}. You will get a notification when they answer.`}
        />
      </BannerCard>
    </NewcomerHome>
  );
}
