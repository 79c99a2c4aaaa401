import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import type { MyMembership } from "@/domain/communities/types";
import { type Errand, errandDraft, ERRANDS } from "@/domain/passes/presets";
import { problemText } from "@/src/api/errors";
import { Button } from "@/src/components/Button";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { Row } from "@/src/components/Row";
import { showToast } from "@/src/components/toast";
import { useCreatePass } from "@/src/hooks/passes";
import { space, useCramped } from "@/src/theme";
import { ERRAND_ICONS } from "./looks";

interface Props {
  membership: MyMembership;
  onParty: () => void;
}

/** Passes that need no typing, and the way to one for many guests. */
export function QuickPasses({ membership, onParty }: Props): ReactNode {
  const { communityId, community, unitLabel } = membership;
  const create = useCreatePass();
  const [errand, setErrand] = useState<Errand>("delivery");
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();

  function ask(chosen: Errand): void {
    setErrand(chosen);
    setProblem(undefined);
    setAsking(true);
  }

  async function confirm(): Promise<void> {
    try {
      const pass = await create.attempt({ ...errandDraft(errand, new Date()), communityId }, true);
      setAsking(false);
      showToast(
        pass.status === "pending" ? "Sent for approval" : `The gate expects your ${errand}`,
      );
    } catch (error) {
      setProblem(problemText(error));
    }
  }

  const style = [styles.choice, !useCramped() && styles.third];
  const shape = { variant: "tonal", size: "small", style } as const;
  const how = `The guard finds it by your ${unitLabel ? `unit, ${unitLabel}` : "name"}.`;
  const approval = community.requiresPassApproval ? " An admin must approve it first." : "";
  return (
    <Row wrap>
      {(Object.keys(ERRANDS) as Errand[]).map((kind) => (
        <Button
          key={kind}
          {...shape}
          label={ERRANDS[kind].purpose}
          icon={ERRAND_ICONS[kind]}
          onPress={() => ask(kind)}
        />
      ))}
      <Button {...shape} label="Party" icon="party-popper" onPress={onParty} />
      <ConfirmDialog
        visible={asking}
        icon={ERRAND_ICONS[errand]}
        title={`Expecting a ${errand}?`}
        message={`This makes a pass for the next two hours. ${how}${approval}`}
        confirmLabel="Create pass"
        loading={create.pending}
        error={problem}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, paddingHorizontal: space.sm },
  third: { flexBasis: "30%" },
});
