import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space, useCramped } from "@/src/theme";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Divider } from "./Divider";
import { Icon } from "./Icon";
import { Identity, type IdentityProps } from "./Identity";
import { Row } from "./Row";
import { Tap } from "./Tap";

interface Props extends IdentityProps {
  onPress: () => void;
  /** A button of its own, along the foot. */
  action?: ButtonProps;
  /** Shown beneath the name. It must hold no control. */
  children?: ReactNode;
}

export function PersonCard({ onPress, action, children, ...identity }: Props): ReactNode {
  const cramped = useCramped();
  return (
    <Card flush>
      <Tap onPress={onPress} style={[styles.body, styles.inset]}>
        <Row gap="xs">
          <Identity size={cramped ? 44 : 54} {...identity} />
          {!cramped && <Icon name="chevron-right" tone="faint" />}
        </Row>
        {children}
      </Tap>
      {action && (
        <>
          <Divider />
          <Button variant="text" size="small" style={styles.inset} {...action} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md, padding: space.lg, borderRadius: radius.card },
  inset: { outlineOffset: -2 },
});
