import type { ReactNode } from "react";
import { countOf } from "@/domain/common/text";
import type { RosterProgress } from "@/domain/roster/types";
import { Card } from "@/src/components/Card";
import { Notice } from "@/src/components/Notice";
import { ProgressBar } from "@/src/components/ProgressBar";
import { Text } from "@/src/components/Text";

/** How far sending has come, and after that, how many have accepted. */
export function ProgressCard({ progress }: { progress: RosterProgress }): ReactNode {
  const { queued, held, sent, refused, expired, accepted } = progress;
  const gone = sent + expired + accepted;
  const total = gone + queued + held + refused;
  if (total === 0) return null;
  const [value, done] = queued > 0 ? [gone, "sent"] : [accepted, "accepted"];
  const label = `${value} of ${countOf(total, "invitation")} ${done}`;
  return (
    <Card>
      <Text variant="cardTitle">{label}</Text>
      <ProgressBar label={label} value={value} total={total} tone={queued > 0 ? "info" : "good"} />
      {queued > 0 && (
        <Text variant="small" tone="soft">
          Sending goes on if you leave this screen.
        </Text>
      )}
      {held > 0 && (
        <Notice
          tone="warn"
          message={`A sending limit was reached. ${held} will go out when it passes.`}
        />
      )}
      {refused > 0 && (
        <Notice
          tone="warn"
          message={`${refused} could not be delivered. Correct the roster, and import it again.`}
        />
      )}
      {expired > 0 && (
        <Notice
          tone="quiet"
          message={`${expired} expired. Importing the roster again renews them all.`}
        />
      )}
    </Card>
  );
}
