import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { isCurrent } from "@/domain/communities/membership";
import { BannerCard } from "@/src/components/BannerCard";
import { CardGrid } from "@/src/components/CardGrid";
import { MembershipBadge, PlacePills } from "@/src/components/communities/badges";
import { Icon } from "@/src/components/Icon";
import { Row } from "@/src/components/Row";
import { Screen } from "@/src/components/Screen";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { useMemberships } from "@/src/hooks/memberships";
import { JoinOrCreate, NoCommunityYet } from "./JoinOrCreate";

export function CommunitiesScreen({ navigation }: ScreenProps<"Communities">): ReactNode {
  const { all, current, query } = useMemberships();
  if (!query.data) return <NotLoaded query={query} />;
  const past = all.filter(({ status }) => !isCurrent(status));
  return (
    <Screen onRefresh={() => query.refetch()}>
      {all.length === 0 && (
        <NoCommunityYet why="Residents and guards join with an invite code. A manager creates the community." />
      )}
      <CardGrid maxColumns={2}>
        {[...current, ...past].map(({ community, ...membership }) => (
          <BannerCard
            key={membership.id}
            title={community.name}
            line={community.address}
            lineIcon="map-marker-outline"
            tone={isCurrent(membership.status) ? undefined : "quiet"}
            right={<Icon name="chevron-right" tone="onFill" />}
            onPress={() => navigation.navigate("Community", { communityId: community.id })}
          >
            <Row wrap>
              <MembershipBadge status={membership.status} />
              <PlacePills {...membership} />
            </Row>
          </BannerCard>
        ))}
      </CardGrid>
      <JoinOrCreate />
    </Screen>
  );
}
