import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import type { HomeSegment, TabParams } from "@/app/navigation/types";
import { GatePanel } from "@/app/signed-in/gate/GatePanel";
import { PassesPanel } from "@/app/signed-in/passes/PassesPanel";
import { OverviewPanel } from "@/app/signed-in/record/OverviewPanel";
import { RegularsPanel } from "@/app/signed-in/regulars/RegularsPanel";
import type { MyMembership, Role } from "@/domain/communities/types";
import { ConfirmEmailBanner } from "@/src/components/accounts/ConfirmEmailBanner";
import { Segments } from "@/src/components/Segments";
import { CrashBoundary } from "@/src/components/shell/CrashBoundary";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { useActiveMembership, useMemberships } from "@/src/hooks/memberships";
import { space, useSidePadding, useWide } from "@/src/theme";
import { AwaitingApproval, NoCommunity } from "./Newcomer";

const PANELS: Record<
  HomeSegment,
  { label: string; Panel: ComponentType<{ membership: MyMembership }> }
> = {
  overview: { label: "Overview", Panel: OverviewPanel },
  passes: { label: "Passes", Panel: PassesPanel },
  regulars: { label: "Regulars", Panel: RegularsPanel },
  gate: { label: "Gate", Panel: GatePanel },
};

/** Each role's own work comes first. */
const SEGMENTS: Record<Role, [HomeSegment, ...HomeSegment[]]> = {
  resident: ["passes", "regulars"],
  guard: ["gate", "passes", "regulars"],
  admin: ["overview", "passes", "regulars", "gate"],
};

export function HomeScreen(): ReactNode {
  const { query } = useMemberships();
  const membership = useActiveMembership();
  if (!query.data) return <NotLoaded query={query} shape="person" />;
  if (!membership) return <NoCommunity />;
  if (membership.status === "pending") return <AwaitingApproval membership={membership} />;
  return <MemberHome membership={membership} />;
}

function MemberHome({ membership }: { membership: MyMembership }): ReactNode {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, "Home">>();
  const { params } = useRoute<RouteProp<TabParams, "Home">>();
  const paddingHorizontal = useSidePadding("wide");
  const wide = useWide();
  const offered = SEGMENTS[membership.role];
  const shown = offered.find((segment) => segment === params?.segment) ?? offered[0];
  const { Panel } = PANELS[shown];
  return (
    <>
      <View style={{ paddingHorizontal, gap: space.md }}>
        {/* Four of them need a small phone's whole width. */}
        <View style={!wide && { marginHorizontal: -space.gutter }}>
          <Segments
            label="Home sections"
            options={offered.map((value) => ({ value, label: PANELS[value].label }))}
            value={shown}
            onChange={(segment) => navigation.setParams({ segment })}
          />
        </View>
        {shown !== "gate" && <ConfirmEmailBanner />}
      </View>
      <CrashBoundary key={`${membership.communityId} ${shown}`}>
        <Panel membership={membership} />
      </CrashBoundary>
    </>
  );
}
