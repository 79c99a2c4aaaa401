import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { type RouteProp, useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import type { RequestSegment, TabParams } from "@/app/navigation/types";
import { MemberRequestsPanel } from "@/app/signed-in/communities/MemberRequestsPanel";
import { PassRequestsPanel } from "@/app/signed-in/passes/PassRequestsPanel";
import { RegularRequestsPanel } from "@/app/signed-in/regulars/RegularRequestsPanel";
import { WaitingElsewhere } from "@/src/components/requests/WaitingElsewhere";
import { SectionTitle } from "@/src/components/SectionTitle";
import { Segments } from "@/src/components/Segments";
import { MyWalkIns } from "@/src/components/walk-ins/MyWalkIns";
import { useActiveMembership } from "@/src/hooks/memberships";
import { useApprovals, useRequestCounts } from "@/src/hooks/requests";
import { space, useSidePadding, useWide } from "@/src/theme";

interface Segment {
  value: RequestSegment;
  label: string;
  count: number | undefined;
  Panel: ComponentType<{ communityId: string }>;
}

const WalkInsPanel = (): ReactNode => <MyWalkIns />;

export function RequestsScreen(): ReactNode {
  const membership = useActiveMembership();
  return (
    <>
      <WaitingElsewhere />
      {membership?.status === "approved" && membership.role === "admin" ? (
        <AdminRequests key={membership.communityId} communityId={membership.communityId} />
      ) : (
        <MyWalkIns header={<SectionTitle large title="Requests" />} />
      )}
    </>
  );
}

function AdminRequests({ communityId }: { communityId: string }): ReactNode {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, "Requests">>();
  const { params } = useRoute<RouteProp<TabParams, "Requests">>();
  const side = useSidePadding("wide");
  const wide = useWide();
  const walkIns = useRequestCounts()?.walkIns;
  const approvals = useApprovals(communityId);
  const segments: [Segment, ...Segment[]] = [
    { value: "passes", label: "Passes", count: approvals?.passes, Panel: PassRequestsPanel },
    {
      value: "members",
      label: "Members",
      count: approvals?.memberships,
      Panel: MemberRequestsPanel,
    },
    {
      value: "regulars",
      label: "Regulars",
      count: approvals?.regulars,
      Panel: RegularRequestsPanel,
    },
  ];
  // Few admins host, and a phone has room for three segments with their counts.
  if (walkIns || params?.segment === "walk-ins") {
    segments.unshift({ value: "walk-ins", label: "Walk-ins", count: walkIns, Panel: WalkInsPanel });
  }
  const firstBusy = segments.find(({ count }) => count);
  const shown = segments.find(({ value }) => value === params?.segment) ?? firstBusy ?? segments[0];

  // On arrival the tab turns to what is waiting. After that it stays put, so that the last
  // decision of one list never puts another list's buttons under the admin's thumb.
  const arrived = useIsFocused() && approvals !== undefined;
  const settle = useEffectEvent(() =>
    navigation.setParams({ segment: (shown.count ? shown : (firstBusy ?? shown)).value }),
  );
  useEffect(() => {
    if (arrived) settle();
  }, [arrived]);

  return (
    <>
      {/* With their counts, they need a small phone's whole width. */}
      <View style={{ paddingHorizontal: wide ? side : side - space.gutter }}>
        <Segments
          label="Requests"
          options={segments}
          value={shown.value}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      </View>
      <shown.Panel communityId={communityId} />
    </>
  );
}
