import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { Screen } from "@/src/components/Screen";
import { useActiveMembership } from "@/src/hooks/memberships";

/** Takes the place of a form that only an approved member can use. */
export function JoinFirst(): ReactNode {
  const navigation = useAppNavigation();
  const waiting = useActiveMembership();
  return (
    <Screen width="narrow">
      {waiting ? (
        <EmptyState
          icon="clock-outline"
          tone="warn"
          title="Waiting for approval"
          message={`You can create passes once ${waiting.community.name} has approved you.`}
        />
      ) : (
        <EmptyState
          icon="home-city-outline"
          title="Join or create a community"
          message="A pass opens one community's gate, so you need to be a member first."
        />
      )}
      <Button
        label="Join a community"
        icon="key-outline"
        onPress={() => navigation.navigate("JoinCommunity")}
      />
      <Button
        variant="outlined"
        label="Create community"
        icon="home-plus-outline"
        onPress={() => navigation.navigate("CreateCommunity")}
      />
    </Screen>
  );
}
