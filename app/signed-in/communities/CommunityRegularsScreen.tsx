import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import { dotted } from "@/domain/common/text";
import { CardList } from "@/src/components/CardList";
import { PersonCard } from "@/src/components/PersonCard";
import { regularFacts } from "@/src/components/regulars/facts";
import { RegularBadges } from "@/src/components/regulars/RegularBadges";
import { SearchBox } from "@/src/components/SearchBox";
import { Stack } from "@/src/components/Stack";
import { ValueRow } from "@/src/components/ValueRow";
import { useCommunityRegulars } from "@/src/hooks/communities";

const NONE = {
  icon: "calendar-sync-outline",
  title: "No regulars",
  message: "Cleaners, drivers and others with a lasting code appear here once they are approved.",
} as const;
const NO_MATCH = {
  icon: "magnify",
  title: "No match",
  message: "Regulars that wait for approval are in Requests.",
} as const;

/** Everyone with standing access, where an admin finds one to check or revoke. */
export function CommunityRegularsScreen({
  navigation,
  route,
}: ScreenProps<"CommunityRegulars">): ReactNode {
  const [typed, setTyped] = useState("");
  return (
    <CardList
      {...useCommunityRegulars(route.params.communityId, typed)}
      header={<SearchBox label="Name, host, unit or plate" value={typed} onChange={setTyped} />}
      keyOf={({ id }) => id}
      renderItem={(regular) => (
        <PersonCard
          name={regular.visitor.name}
          line={dotted(regular.purpose, regular.visitor.vehiclePlate)}
          badges={<RegularBadges regular={regular} />}
          onPress={() => navigation.navigate("RegularDetail", { regularId: regular.id })}
        >
          <Stack gap="sm">
            {regularFacts(regular).map((fact) => (
              <ValueRow key={fact.label} {...fact} />
            ))}
          </Stack>
        </PersonCard>
      )}
      empty={typed.trim() ? NO_MATCH : NONE}
    />
  );
}
