import type { ReactNode } from "react";
import { useCramped } from "@/src/theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Identity, type IdentityProps } from "./Identity";
import { Row } from "./Row";

interface Props extends IdentityProps {
  onPress?: () => void;
  /** Shown beneath. With `onPress` it must hold no control. */
  children?: ReactNode;
}

export function PersonCard({ onPress, children, ...identity }: Props): ReactNode {
  const cramped = useCramped();
  return (
    <Card onPress={onPress}>
      <Row gap="xs">
        <Identity size={cramped ? 44 : 54} {...identity} />
        {onPress && !cramped && <Icon name="chevron-right" tone="faint" />}
      </Row>
      {children}
    </Card>
  );
}
