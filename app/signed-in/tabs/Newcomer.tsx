import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import { JoinOrCreate, NoCommunityYet } from "@/app/signed-in/communities/JoinOrCreate";
import type { MyMembership } from "@/domain/communities/types";
import { ConfirmEmailBanner } from "@/src/components/accounts/ConfirmEmailBanner";
import { BannerCard } from "@/src/components/BannerCard";
import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { SectionTitle } from "@/src/components/SectionTitle";
import { useMemberships } from "@/src/hooks/memberships";

/** Home for someone who isn't an approved member here yet. */
function NewcomerHome({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const { query } = useMemberships();
  return (
    <Screen width="narrow" onRefresh={() => query.refetch()}>
      <ConfirmEmailBanner />
      {children}
      <JoinOrCreate />
      <Button
        variant="text"
        icon="plus"
        label="New pass"
        style={{ alignSelf: "center" }}
        onPress={() => navigation.navigate("NewPass")}
      />
    </Screen>
  );
}

export function NoCommunity(): ReactNode {
  return (
    <NewcomerHome>
      <NoCommunityYet why="Link your profile to where you live or work, and you can invite visitors through its gate." />
    </NewcomerHome>
  );
}

export function AwaitingApproval({ membership }: { membership: MyMembership }): ReactNode {
  const navigation = useAppNavigation();
  const { community, communityId, unitLabel } = membership;
  const request = unitLabel ? `your request for unit ${unitLabel}` : "your request";
  return (
    <NewcomerHome>
      <BannerCard title={community.name} line={community.address} lineIcon="map-marker-outline">
        <Notice
          tone="warn"
          icon="clock-outline"
          title="Waiting for approval"
          message={`The admins have ${request}. You will get a notification when they answer.`}
          action={{
            label: "See your request",
            onPress: () => navigation.navigate("Community", { communityId }),
          }}
        />
      </BannerCard>
      <SectionTitle title="Another community" />
    </NewcomerHome>
  );
}
