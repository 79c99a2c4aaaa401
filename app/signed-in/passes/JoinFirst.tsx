import type { ReactNode } from "react";
import { JoinOrCreate, NoCommunityYet } from "@/app/signed-in/communities/JoinOrCreate";
import { EmptyState } from "@/src/components/EmptyState";
import { Screen } from "@/src/components/Screen";
import { useActiveMembership } from "@/src/hooks/memberships";

/** Takes the place of a form that only an approved member can use. */
export function JoinFirst(): ReactNode {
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
        <NoCommunityYet why="A pass opens one community's gate, so you need to be a member first." />
      )}
      <JoinOrCreate />
    </Screen>
  );
}
