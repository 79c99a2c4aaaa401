import { type ReactNode, useCallback, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import type { Pass } from "@/domain/passes/types";
import { CardList } from "@/src/components/CardList";
import { hostAndUnit } from "@/src/components/passes/looks";
import { PassCard } from "@/src/components/passes/PassCard";
import { SearchBox } from "@/src/components/SearchBox";
import { useCommunityPasses } from "@/src/hooks/passes";

const NONE = {
  icon: "ticket-outline",
  title: "No current passes",
  message: "Every home's active and upcoming passes appear here.",
} as const;
const NO_MATCH = {
  icon: "magnify",
  title: "No match",
  message: "Past passes are in History.",
} as const;

/** Every home's active and upcoming passes, where an admin finds one to check or revoke. */
export function CommunityPassesScreen({
  navigation,
  route,
}: ScreenProps<"CommunityPasses">): ReactNode {
  const [typed, setTyped] = useState("");
  const list = useCommunityPasses(route.params.communityId, typed);
  const open = useCallback(
    ({ id }: Pass) => navigation.navigate("PassDetail", { passId: id }),
    [navigation],
  );
  return (
    <CardList
      {...list}
      header={<SearchBox label="Visitor, host, unit or plate" value={typed} onChange={setTyped} />}
      keyOf={({ id }) => id}
      renderItem={(pass) => <PassCard pass={pass} place={hostAndUnit(pass)} onOpen={open} />}
      empty={typed.trim() ? NO_MATCH : NONE}
    />
  );
}
