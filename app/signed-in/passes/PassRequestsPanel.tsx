import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import type { Pass } from "@/domain/passes/types";
import { CardList } from "@/src/components/CardList";
import type { Fact } from "@/src/components/FactTiles";
import { hostFact } from "@/src/components/passes/facts";
import { passIdentity, passTimes } from "@/src/components/passes/looks";
import { PassBadges } from "@/src/components/passes/PassBadges";
import { ApprovePass, RejectPass } from "@/src/components/passes/PassButtons";
import { Pill } from "@/src/components/Pill";
import { RequestCard } from "@/src/components/RequestCard";
import { useNothingToApprove } from "@/src/components/requests/nothing-to-approve";
import { usePendingPasses } from "@/src/hooks/passes";
import { useNow } from "@/src/hooks/time";

function factsOf(pass: Pass, now: Date): Fact[] {
  const facts: Fact[] = [
    hostFact(pass),
    { label: "When", value: passTimes(pass, now), icon: "calendar-clock-outline" },
  ];
  // The title names no more than two, and nobody should be approved unseen.
  const names = pass.visitors.map(({ name }) => name).join(", ");
  const everyone: Fact = { label: "Visitors", value: names, icon: "account-multiple-outline" };
  return pass.visitors.length > 2 ? [...facts, everyone] : facts;
}

/** The passes that wait for an admin: a whole screen body. */
export function PassRequestsPanel({ communityId }: { communityId: string }): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const empty = useNothingToApprove(communityId, "passes");
  return (
    <CardList
      {...usePendingPasses(communityId)}
      keyOf={(pass) => pass.id}
      renderItem={(pass) => (
        <RequestCard
          key={pass.id}
          {...passIdentity(pass)}
          line={pass.purpose}
          badges={
            <>
              <PassBadges pass={pass} />
              {pass.visitors.some(({ ban }) => ban) && (
                <Pill tone="danger" label="Ban match" icon="cancel" />
              )}
              {pass.version > 1 && <Pill label="Edited" icon="pencil-outline" />}
            </>
          }
          rows={factsOf(pass, now)}
          onPress={() => navigation.navigate("PassDetail", { passId: pass.id })}
          actions={
            <>
              <RejectPass pass={pass} size="small" />
              <ApprovePass pass={pass} size="small" />
            </>
          }
        />
      )}
      empty={{ icon: "clipboard-check-outline", ...empty }}
    />
  );
}
