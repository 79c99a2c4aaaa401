import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useAppNavigation } from "@/app/navigation";
import { changedFields } from "@/domain/communities/membership";
import { ROLE_LABELS } from "@/domain/communities/roles";
import { settingsSchema } from "@/domain/communities/schemas";
import { type Community, ROLES } from "@/domain/communities/types";
import { Card } from "@/src/components/Card";
import { CardGrid } from "@/src/components/CardGrid";
import { ROLE_ICONS } from "@/src/components/communities/badges";
import { CommunityFields } from "@/src/components/communities/CommunityFields";
import { InviteCard } from "@/src/components/communities/InviteCard";
import { FormFooter } from "@/src/components/form/FormFooter";
import { LinkRow } from "@/src/components/LinkRow";
import { Screen } from "@/src/components/Screen";
import { Segments } from "@/src/components/Segments";
import { StatTiles } from "@/src/components/StatTiles";
import { useMemberCounts, useUpdateCommunity } from "@/src/hooks/communities";
import { useAppForm } from "@/src/hooks/form";
import { useChooseCommunity } from "@/src/hooks/memberships";
import { DESKS } from "./desks";

const SEGMENTS = [
  { value: "manage", label: "Manage" },
  { value: "settings", label: "Settings" },
] as const;

interface Props {
  community: Community;
  hero: ReactNode;
  leave: ReactNode;
}

/** The Community screen as its admin sees it. */
export function AdminHub({ community, hero, leave }: Props): ReactNode {
  const [segment, setSegment] = useState<"manage" | "settings">("manage");
  const update = useUpdateCommunity();
  const saved = useMemo(() => settingsSchema.cast(community, { stripUnknown: true }), [community]);
  const { control, submit, reset, formState } = useAppForm({
    schema: settingsSchema,
    defaultValues: saved,
  });
  const edited = Object.keys(formState.dirtyFields).length > 0;

  // Another admin's change shows here, and only the edited fields are sent, so neither undoes the other.
  useEffect(() => reset(saved, { keepDirtyValues: true }), [reset, saved]);
  const save = submit((values) => {
    const changed = changedFields(saved, values);
    const changes = Object.entries(values).filter(([name]) => changed.includes(name));
    return update.attempt({ communityId: community.id, ...Object.fromEntries(changes) });
  });

  const footer = segment === "settings" && edited && (
    <FormFooter
      submitLabel="Save"
      loading={update.pending}
      onSubmit={save}
      onCancel={() => reset(saved)}
    />
  );
  return (
    <Screen hero={hero} footer={footer}>
      <Segments
        label="Community sections"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
      />
      {segment === "manage" ? (
        <Manage community={community} />
      ) : (
        <>
          <CommunityFields control={control} />
          {leave}
        </>
      )}
    </Screen>
  );
}

function Manage({ community }: Pick<Props, "community">): ReactNode {
  const communityId = community.id;
  const navigation = useAppNavigation();
  const choose = useChooseCommunity();
  const counts = useMemberCounts(communityId).data;

  function openRequests(): void {
    choose(communityId);
    navigation.popTo("Tabs", { screen: "Requests", params: { segment: "members" } });
  }

  return (
    <>
      <StatTiles
        stats={ROLES.map((role) => ({
          label: `${ROLE_LABELS[role]}s`,
          value: counts?.[role],
          icon: ROLE_ICONS[role],
          onPress: () => navigation.navigate("Members", { communityId, role }),
        }))}
      />
      <CardGrid maxColumns={2}>
        <InviteCard community={community} />
        <Card style={{ flexGrow: 1 }}>
          {!!counts?.pending && (
            <LinkRow
              label="Requests to join"
              hint="Waiting for your answer"
              icon="account-clock-outline"
              count={counts.pending}
              onPress={openRequests}
            />
          )}
          {DESKS.map(({ screen, ...words }) => (
            <LinkRow
              key={screen}
              {...words}
              onPress={() => navigation.navigate(screen, { communityId })}
            />
          ))}
        </Card>
      </CardGrid>
    </>
  );
}
