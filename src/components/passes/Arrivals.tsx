import type { ReactNode } from "react";
import type { Pass } from "@/domain/passes/types";
import { ProgressBar } from "@/src/components/ProgressBar";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";

/** How many of several visitors have come. Nothing, where none has and none can. */
export function Arrivals({ pass: { visitors, status } }: { pass: Pass }): ReactNode {
  const arrived = visitors.filter(({ checkedInAt }) => checkedInAt).length;
  if (visitors.length < 2 || (arrived === 0 && status !== "approved")) return null;
  const label = `${arrived} of ${visitors.length} arrived`;
  return (
    <Row gap="md">
      <Stack grow>
        <ProgressBar label={label} value={arrived} total={visitors.length} tone="good" />
      </Stack>
      <Text variant="badge" tone="soft">
        {label}
      </Text>
    </Row>
  );
}
