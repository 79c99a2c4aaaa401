import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isInside } from "@/domain/gate/card";
import { gateTime } from "@/domain/gate/wording";
import type { Pass, Visitor } from "@/domain/passes/types";
import { Button } from "@/src/components/Button";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";
import type { Movement } from "@/src/hooks/gate-card";
import { BanNotice } from "./BanNotice";
import { useSteady } from "./steady";

interface Props {
  pass: Pass;
  visitor: Visitor;
  now: Date;
  busy: boolean;
  disabled: boolean;
  /** Absent for a pass's only visitor, whom the card's main button serves. */
  onMove?: (movement: Movement) => void;
}

function whereabouts(visitor: Visitor, zone: string, now: Date): string | null {
  const { checkedInAt, checkedOutAt, checkedInByName } = visitor;
  if (checkedOutAt) return `Left at ${gateTime(checkedOutAt, zone, now)}`;
  return checkedInAt && `Admitted by ${checkedInByName} at ${gateTime(checkedInAt, zone, now)}`;
}

export function GateVisitor({ pass, visitor, now, busy, disabled, onMove }: Props): ReactNode {
  const way = isInside(visitor) ? "out" : "in";
  const steady = useSteady(way);
  const line = whereabouts(visitor, pass.timeZone, now);
  return (
    <Stack gap="xs">
      <Row wrap>
        <View style={styles.who}>
          <Text variant={onMove ? "cardTitle" : "title"} tone={visitor.ban ? "danger" : "ink"}>
            {visitor.name}
          </Text>
          {!!visitor.vehiclePlate && <Text variant="code">{visitor.vehiclePlate}</Text>}
          {!!line && (
            <Text variant="small" tone="soft">
              {line}
            </Text>
          )}
        </View>
        {onMove && (visitor.canEnter || way === "out") && (
          <Button
            label={`Check ${way}`}
            aria-label={`Check ${way} ${visitor.name}`}
            variant={way === "in" ? "tonal" : "outlined"}
            loading={busy}
            disabled={disabled || !steady}
            onPress={() => onMove({ way, passId: pass.id, visitors: [visitor] })}
            style={styles.button}
          />
        )}
      </Row>
      <BanNotice pass={pass} visitor={visitor} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: "46%" },
  button: { minHeight: 56, minWidth: 108 },
});
