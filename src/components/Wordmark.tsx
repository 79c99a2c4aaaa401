import type { ReactNode } from "react";
import { Mark } from "./Mark";
import { Row } from "./Row";
import { Text } from "./Text";

export function Wordmark(): ReactNode {
  return (
    <Row gap="md">
      <Mark size={52} />
      <Text variant="hero" allowFontScaling={false}>
        Gatelight
      </Text>
    </Row>
  );
}
