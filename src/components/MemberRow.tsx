import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space } from "@/src/theme";
import { Icon } from "./Icon";
import { Identity, type IdentityProps } from "./Identity";
import { Row } from "./Row";
import { Tap } from "./Tap";

export interface MemberRowProps extends IdentityProps {
  onPress?: () => void;
  /** Controls at the right, which drop beneath when the row is narrow. */
  right?: ReactNode;
}

export function MemberRow({ onPress, right, ...identity }: MemberRowProps): ReactNode {
  const person = <Identity size={46} {...identity} />;
  return (
    <Row wrap style={styles.row}>
      {onPress ? (
        <Tap onPress={onPress} style={styles.link}>
          {person}
          {!right && <Icon name="chevron-right" tone="faint" />}
        </Tap>
      ) : (
        person
      )}
      {!!right && (
        <Row wrap style={styles.row}>
          {right}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", maxWidth: "100%" },
  link: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 168,
    // Room for the veil of a press, which would otherwise touch the words.
    margin: -space.xs,
    padding: space.xs,
    borderRadius: radius.field,
  },
});
