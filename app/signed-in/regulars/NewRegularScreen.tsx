import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { InHomeCommunity } from "@/app/signed-in/passes/InHomeCommunity";
import { blankRegular } from "@/domain/regulars/presets";
import { RegularForm } from "@/src/components/regulars/RegularForm";
import { useRegularWrite } from "@/src/hooks/regulars";

export function NewRegularScreen({ navigation }: ScreenProps<"NewRegular">): ReactNode {
  const create = useRegularWrite("createRegular");
  return (
    <InHomeCommunity>
      {(community) => (
        <RegularForm
          draft={blankRegular(new Date(), community.timeZone)}
          community={community}
          submitLabel="Add regular"
          onCancel={() => navigation.goBack()}
          onSave={async (draft) => {
            const { id } = await create.attempt({ ...draft, communityId: community.id });
            navigation.replace("RegularDetail", { regularId: id });
          }}
        />
      )}
    </InHomeCommunity>
  );
}
