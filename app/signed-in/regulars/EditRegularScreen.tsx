import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { draftOfRegular } from "@/domain/regulars/presets";
import { RegularForm } from "@/src/components/regulars/RegularForm";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { useRegularInPlace, useRegularWrite } from "@/src/hooks/regulars";

export function EditRegularScreen({ navigation, route }: ScreenProps<"EditRegular">): ReactNode {
  const { regularId } = route.params;
  const { seen, query } = useRegularInPlace(regularId);
  const edit = useRegularWrite("editRegular");
  if (!seen) return <NotLoaded query={query} />;
  return (
    <RegularForm
      draft={draftOfRegular(seen.regular, new Date())}
      community={seen.community}
      submitLabel="Save changes"
      onCancel={() => navigation.goBack()}
      onSave={async (draft) => {
        await edit.attempt({ ...draft, regularId });
        navigation.popTo("RegularDetail", { regularId });
      }}
    />
  );
}
