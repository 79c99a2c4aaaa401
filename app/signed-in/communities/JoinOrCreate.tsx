import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import { Card } from "@/src/components/Card";
import { Divider } from "@/src/components/Divider";
import { EmptyState } from "@/src/components/EmptyState";
import { LinkRow } from "@/src/components/LinkRow";

/** The two ways into a community. */
export function JoinOrCreate(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      <LinkRow
        icon="key-outline"
        label="Join"
        hint="With an invite code"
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
  );
}

/** Stands above them for someone who has no community, and says why to have one. */
export function NoCommunityYet({ why }: { why: string }): ReactNode {
  return <EmptyState icon="home-city-outline" title="Join or create a community" message={why} />;
}
