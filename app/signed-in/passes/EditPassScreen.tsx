import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import { passActions } from "@/domain/passes/changes";
import { draftOf } from "@/domain/passes/presets";
import { EmptyState } from "@/src/components/EmptyState";
import { PassForm } from "@/src/components/passes/PassForm";
import { Screen } from "@/src/components/Screen";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { usePassInPlace, usePassWrite } from "@/src/hooks/passes";

export function EditPassScreen({ navigation, route }: ScreenProps<"EditPass">): ReactNode {
  const { passId } = route.params;
  const { seen, query } = usePassInPlace(passId);
  const edit = usePassWrite("editPass");
  // Once open, the form stays, with what was typed. If it is too late, saving says why.
  const [opened, setOpened] = useState(false);
  if (!seen) return <NotLoaded query={query} />;
  const { pass, community, viewer } = seen;
  if (!opened && passActions(pass, viewer, new Date()).includes("edit")) setOpened(true);
  const showPass = (): void => navigation.popTo("PassDetail", { passId });

  return opened ? (
    <PassForm
      mode="edit"
      draft={draftOf(pass)}
      community={community}
      onCancel={() => navigation.goBack()}
      onSave={async ({ communityId, ...changes }) => {
        await edit.attempt({ passId, ...changes });
        showPass();
      }}
    />
  ) : (
    <Screen>
      <EmptyState
        icon="lock-outline"
        title="This pass can't be edited"
        message="Its host can edit a pass while it is pending, or before it starts."
        action={{ label: "Show pass", onPress: showPass }}
      />
    </Screen>
  );
}
