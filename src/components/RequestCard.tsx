import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import type { Fact } from "./FactTiles";
import { MemberRow, type MemberRowProps } from "./MemberRow";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { ValueRow } from "./ValueRow";

interface Props extends MemberRowProps {
  rows?: Fact[];
  /** The buttons at the foot. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function RequestCard({ rows, actions, children, ...head }: Props): ReactNode {
  return (
    <Card aria-label={head.title ?? head.name}>
      <MemberRow {...head} />
      {!!rows?.length && (
        <Stack gap="sm">
          {rows.map((row) => (
            <ValueRow key={row.label} {...row} />
          ))}
        </Stack>
      )}
      {children}
      {!!actions && (
        <Row wrap style={styles.actions}>
          {actions}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: "flex-end", marginTop: "auto" } });
