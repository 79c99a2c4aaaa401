import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import type { MyMembership } from "@/domain/communities/types";
import { CardList } from "@/src/components/CardList";
import { RegularCard } from "@/src/components/regulars/RegularCard";
import { useRegulars } from "@/src/hooks/regulars";

export function RegularsPanel({ membership }: { membership: MyMembership }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <CardList
      {...useRegulars(membership.communityId)}
      keyOf={({ id }) => id}
      renderItem={(regular) => (
        <RegularCard
          regular={regular}
          onPress={() => navigation.navigate("RegularDetail", { regularId: regular.id })}
        />
      )}
      empty={{
        icon: "calendar-sync-outline",
        title: "No regulars yet",
        message: "Give a cleaner, driver or carer one code that works on their days and hours.",
      }}
      action={{
        label: "New regular",
        icon: "plus",
        onPress: () => navigation.navigate("NewRegular"),
      }}
    />
  );
}
