import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import { displayPhone } from "@/domain/common/phone";
import { ROLE_LABELS } from "@/domain/communities/roles";
import { type MemberDetails, ROLES } from "@/domain/communities/types";
import { CardList } from "@/src/components/CardList";
import { PlacePills } from "@/src/components/communities/badges";
import { MemberSheet } from "@/src/components/communities/MemberSheet";
import { NO_SUCH_PERSON, PeopleSearch } from "@/src/components/communities/PeopleSearch";
import { PersonCard } from "@/src/components/PersonCard";
import { Segments } from "@/src/components/Segments";
import { useMembers } from "@/src/hooks/communities";
import { useMembership } from "@/src/hooks/memberships";

const SEGMENTS = [
  { value: "all" as const, label: "All" },
  ...ROLES.map((value) => ({ value, label: `${ROLE_LABELS[value]}s` })),
];

export function MembersScreen({ navigation, route }: ScreenProps<"Members">): ReactNode {
  const { communityId } = route.params;
  const role = ROLES.find((known) => known === route.params.role);
  const [query, setQuery] = useState("");
  const [opened, setOpened] = useState<MemberDetails>();
  const list = useMembers({ communityId, role, query });
  // Someone who stops being an admin must not keep the contact details that were on screen.
  const refused = useMembership(communityId)?.role !== "admin" && list.error;

  return (
    <>
      <CardList
        {...list}
        items={refused ? undefined : list.items}
        keyOf={({ id }) => id}
        header={
          <>
            <Segments
              label="Roles"
              options={SEGMENTS}
              value={role ?? "all"}
              onChange={(chosen) =>
                navigation.setParams({ role: chosen === "all" ? undefined : chosen })
              }
            />
            <PeopleSearch label="Search members" value={query} onChange={setQuery} />
          </>
        }
        empty={
          query
            ? NO_SUCH_PERSON
            : {
                icon: "account-group-outline",
                title: `No ${role ?? "member"}s yet`,
                message:
                  "Share the invite code, and choose each person's role when you approve them.",
                action: {
                  label: "Show invite code",
                  onPress: () => navigation.popTo("Community", { communityId }),
                },
              }
        }
        renderItem={(member) => (
          <PersonCard
            name={member.fullName}
            line={
              [displayPhone(member.phone), member.contactEmail].filter(Boolean).join("\n") ||
              "No contact details"
            }
            badges={<PlacePills {...member} />}
            onPress={() => setOpened(member)}
          />
        )}
      />
      {opened && <MemberSheet member={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
