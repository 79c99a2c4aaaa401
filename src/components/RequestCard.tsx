import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import type { Fact } from "./FactTiles";
import { MemberRow, type MemberRowProps } from "./MemberRow";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { ValueRow } from "./ValueRow";

interface Props extends MemberRowProps {
  /** A small control that stays at the top right. */
  corner?: ReactNode;
  rows?: Fact[];
  /** The buttons at the foot. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function RequestCard({ corner, rows, actions, children, ...head }: Props): ReactNode {
  return (
    <Card aria-label={head.title ?? head.name}>
      <Row gap={0}>
        <Stack grow>
          <MemberRow {...head} />
        </Stack>
        {!!corner && <View style={styles.corner}>{corner}</View>}
      </Row>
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

const styles = StyleSheet.create({
  corner: { alignSelf: "flex-start", marginTop: -10, marginRight: -10 },
  actions: { justifyContent: "flex-end", marginTop: "auto" },
});
