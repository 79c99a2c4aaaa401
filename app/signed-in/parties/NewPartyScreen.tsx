import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { InHomeCommunity } from "@/app/signed-in/passes/InHomeCommunity";
import type { PartyDraft } from "@/domain/parties/party";
import { PartyForm } from "@/src/components/parties/PartyForm";
import { useCreateParty } from "@/src/hooks/parties";

export function NewPartyScreen({ navigation }: ScreenProps<"NewParty">): ReactNode {
  const create = useCreateParty();

  async function save(party: PartyDraft): Promise<void> {
    const { items } = await create.attempt(party);
    navigation.replace("Party", { passIds: items.map(({ id }) => id).join() });
  }

  return (
    <InHomeCommunity>
      {(community) => (
        <PartyForm community={community} onSave={save} onCancel={() => navigation.goBack()} />
      )}
    </InHomeCommunity>
  );
}
