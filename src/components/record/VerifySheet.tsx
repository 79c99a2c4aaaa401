import type { ReactNode } from "react";
import type { Community } from "@/domain/communities/types";
import { recordRoutes } from "@/domain/record/routes";
import { verificationText } from "@/domain/record/wording";
import { FormFooter } from "@/src/components/form/FormFooter";
import { TextField } from "@/src/components/form/TextField";
import { Notice } from "@/src/components/Notice";
import { ProgressBar } from "@/src/components/ProgressBar";
import { Sheet } from "@/src/components/Sheet";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";
import { useAppForm } from "@/src/hooks/form";
import { useRecordCheck } from "@/src/hooks/record";

interface Props {
  community: Community;
  onClose: () => void;
}

/** Mount it to open it. Closing it stops a check that is under way. */
export function VerifySheet({ community, onClose }: Props): ReactNode {
  const { start, step } = useRecordCheck(community.id);
  const form = useAppForm({
    schema: recordRoutes.verifyRecord.input,
    defaultValues: { head: "" },
    askBeforeDiscard: false,
  });
  const running = form.formState.isSubmitting;
  const verify = form.submit(({ head }) => start(head));
  const outcome = step?.nextCursor === null && verificationText(step, community.timeZone);
  const progress = `${step?.checked} of ${step?.total} events checked`;

  const footer = (
    <FormFooter
      submitLabel="Verify"
      cancelLabel={outcome ? "Done" : "Cancel"}
      loading={running}
      onSubmit={verify}
      onCancel={onClose}
    />
  );
  return (
    <Sheet visible title="Verify record" onClose={onClose} footer={footer}>
      {outcome ? (
        <Notice
          tone={step.tampering ? "danger" : "good"}
          icon={step.tampering ? "shield-alert-outline" : "shield-check-outline"}
          title={outcome.title}
          message={outcome.body}
        />
      ) : (
        <Text tone="soft">
          Each event is signed together with the one before it. This checks that chain, and names
          the first event that was altered, removed or reordered.
        </Text>
      )}
      <TextField
        control={form.control}
        name="head"
        label="Chain head"
        hint="Paste it from an export's last row, to check too that the record's end wasn't cut off."
        optional
        autoComplete="off"
        onSubmit={verify}
      />
      {running && step && (
        <Stack gap="sm">
          <ProgressBar label={progress} value={step.checked} total={step.total} />
          <Text variant="small" tone="soft">
            {progress}
          </Text>
        </Stack>
      )}
    </Sheet>
  );
}
