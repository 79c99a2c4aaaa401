import type { ReactNode } from "react";
import { View } from "react-native";
import { approvalTotal } from "@/domain/requests/counts";
import { Suggestions } from "@/src/components/Suggestions";
import { useActiveMembership, useChooseCommunity, useMemberships } from "@/src/hooks/memberships";
import { useRequestCounts } from "@/src/hooks/requests";
import { space, useSidePadding } from "@/src/theme";

/** The tab's badge counts every community, so this leads to those that aren't the active one. */
export function WaitingElsewhere(): ReactNode {
  const active = useActiveMembership();
  const choose = useChooseCommunity();
  const paddingHorizontal = useSidePadding("wide");
  const approvals = useRequestCounts()?.approvals ?? [];
  const waiting = useMemberships().approved.flatMap(({ community: { id, name } }) => {
    const counted = approvals.find(({ communityId }) => communityId === id);
    const count = counted && id !== active?.communityId ? approvalTotal(counted) : 0;
    return count > 0 ? { id, label: `${count} waiting in ${name}` } : [];
  });
  if (waiting.length === 0) return null;
  return (
    <View style={{ paddingHorizontal, paddingTop: space.md }}>
      <Suggestions
        items={waiting.map(({ label }) => label)}
        onPick={(_, index) => waiting[index] && choose(waiting[index].id)}
      />
    </View>
  );
}
