import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import { CardList } from "@/src/components/CardList";
import { regularFacts } from "@/src/components/regulars/facts";
import { RegularBadges } from "@/src/components/regulars/RegularBadges";
import { ApproveRegular, RefuseRegular } from "@/src/components/regulars/RegularButtons";
import { RequestCard } from "@/src/components/RequestCard";
import { useNothingToApprove } from "@/src/components/requests/nothing-to-approve";
import { usePendingRegulars } from "@/src/hooks/regulars";

/** The regulars that wait for an admin: a whole screen body. */
export function RegularRequestsPanel({ communityId }: { communityId: string }): ReactNode {
  const navigation = useAppNavigation();
  const empty = useNothingToApprove(communityId, "regulars");
  return (
    <CardList
      {...usePendingRegulars(communityId)}
      keyOf={({ id }) => id}
      renderItem={(regular) => (
        <RequestCard
          key={regular.id}
          name={regular.visitor.name}
          line={regular.purpose}
          badges={<RegularBadges regular={regular} />}
          rows={regularFacts(regular)}
          onPress={() => navigation.navigate("RegularDetail", { regularId: regular.id })}
          actions={
            <>
              <RefuseRegular regular={regular} size="small" />
              <ApproveRegular regular={regular} size="small" />
            </>
          }
        />
      )}
      empty={{ icon: "calendar-sync-outline", ...empty }}
    />
  );
}
