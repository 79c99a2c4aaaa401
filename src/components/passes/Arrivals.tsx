import type { ReactNode } from "react";
import type { Visitor } from "@/domain/passes/types";
import { ProgressBar } from "@/src/components/ProgressBar";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";

/** How many of several visitors have come. */
export function Arrivals({ visitors }: { visitors: Visitor[] }): ReactNode {
  if (visitors.length < 2) return null;
  const arrived = visitors.filter(({ checkedInAt }) => checkedInAt).length;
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
