import { type ReactNode, useState } from "react";
import { type ScreenProps, useAppNavigation } from "@/app/navigation";
import { blankDraft, repeatDraft } from "@/domain/passes/presets";
import type { Pass } from "@/domain/passes/types";
import { PassForm } from "@/src/components/passes/PassForm";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { useActiveMembership, useChooseCommunity, useMemberships } from "@/src/hooks/memberships";
import { useCreatePass, usePass } from "@/src/hooks/passes";
import { JoinFirst } from "./JoinFirst";

export function NewPassScreen({ route }: ScreenProps<"NewPass">): ReactNode {
  const passId = route.params?.fromPassId;
  return passId ? <RepeatedPass key={passId} passId={passId} /> : <NewPass />;
}

function RepeatedPass({ passId }: { passId: string }): ReactNode {
  const { pass, query } = usePass(passId);
  return pass ? <NewPass like={pass} /> : <NotLoaded query={query} />;
}

function NewPass({ like }: { like?: Pass }): ReactNode {
  const navigation = useAppNavigation();
  const { approved, query } = useMemberships();
  const active = useActiveMembership();
  const chooseCommunity = useChooseCommunity();
  const create = useCreatePass();
  const [draft] = useState(() => (like ? repeatDraft(like, new Date()) : blankDraft(new Date())));

  const choices = approved.map(({ community }) => community);
  const community =
    choices.find(({ id }) => id === like?.communityId) ??
    choices.find(({ id }) => id === active?.communityId) ??
    choices[0];
  if (!query.data) return <NotLoaded query={query} />;
  if (!community) return <JoinFirst />;
  return (
    <PassForm
      mode="new"
      draft={draft}
      community={community}
      choices={choices}
      onCancel={() => navigation.goBack()}
      onSave={async (values, fromNow) => {
        const pass = await create.attempt(values, fromNow);
        // Home lists one community's passes, and should then show this one.
        chooseCommunity(pass.communityId);
        navigation.replace("PassDetail", { passId: pass.id });
      }}
    />
  );
}
