import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import { BannerCard } from "@/src/components/BannerCard";
import { LinkRow } from "@/src/components/LinkRow";
import { useMemberCounts } from "@/src/hooks/communities";

/** What to do next, until the community has its first resident. */
export function FirstSteps({ communityId }: { communityId: string }): ReactNode {
  const navigation = useAppNavigation();
  if (useMemberCounts(communityId).data?.resident !== 0) return null;
  return (
    <BannerCard title="Bring in your residents" line="And your guards, who join the same way.">
      <LinkRow
        icon="key-outline"
        label="Share the invite code"
        hint="You approve who joins"
        onPress={() => navigation.navigate("Community", { communityId })}
      />
      <LinkRow
        icon="file-table-outline"
        label="Import a roster"
        hint="Invite every home at once"
        onPress={() => navigation.navigate("RosterImport", { communityId })}
      />
    </BannerCard>
  );
}
