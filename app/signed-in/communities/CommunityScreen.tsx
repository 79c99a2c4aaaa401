import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { isCurrent } from "@/domain/communities/membership";
import type { MembershipStatus } from "@/domain/communities/types";
import { MembershipBadge, PlacePills } from "@/src/components/communities/badges";
import { LeaveCommunity } from "@/src/components/communities/LeaveCommunity";
import { EmptyState } from "@/src/components/EmptyState";
import { Hero } from "@/src/components/Hero";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { ValueRow } from "@/src/components/ValueRow";
import { useMemberships } from "@/src/hooks/memberships";
import { AdminHub } from "./AdminHub";

const STANDING: Record<MembershipStatus, string> = {
  approved: "Only an admin can change your role or your unit.",
  pending: "The admins have your request. You will get a notification when they answer.",
  rejected: "Your request was not approved.",
  removed: "You are no longer a member. Your past visits stay in History.",
};

export function CommunityScreen({ navigation, route }: ScreenProps<"Community">): ReactNode {
  const { all, query } = useMemberships();
  const membership = all.find(({ communityId }) => communityId === route.params.communityId);
  const join = {
    label: "Join with an invite code",
    onPress: () => navigation.navigate("JoinCommunity"),
  };
  if (!membership && (!query.isSuccess || query.isFetching)) return <NotLoaded query={query} />;
  if (!membership) {
    return (
      <Screen>
        <EmptyState
          icon="home-city-outline"
          title="You are not a member of this community"
          action={join}
        />
      </Screen>
    );
  }

  const { community, status, role } = membership;
  const badges = (
    <>
      <MembershipBadge status={status} />
      <PlacePills {...membership} />
    </>
  );
  const hero = <Hero title={community.name} line={community.address} badges={badges} />;
  const leave = <LeaveCommunity membership={membership} onLeft={() => navigation.goBack()} />;
  if (status === "approved" && role === "admin") {
    return <AdminHub key={community.id} community={community} hero={hero} leave={leave} />;
  }

  return (
    <Screen hero={hero} onRefresh={() => query.refetch()}>
      <SectionCard title="How visits work here" icon="boom-gate-outline">
        <ValueRow
          label="New passes"
          value={community.requiresPassApproval ? "Need an admin's approval" : "Approved at once"}
        />
        <ValueRow
          label="Re-entry"
          value={community.allowsReentry ? "While the pass is valid" : "One entry per visitor"}
        />
        <ValueRow label="Time zone" value={community.timeZone.replace(/_/g, " ")} />
      </SectionCard>
      <Notice
        tone={status === "pending" ? "warn" : "quiet"}
        message={STANDING[status]}
        action={isCurrent(status) ? undefined : join}
      />
      {isCurrent(status) && leave}
    </Screen>
  );
}
