import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { dotted } from "@/domain/common/text";
import { isInside } from "@/domain/gate/card";
import { gateTime } from "@/domain/gate/wording";
import type { Pass, Visitor } from "@/domain/passes/types";
import { Button } from "@/src/components/Button";
import { Text } from "@/src/components/Text";
import type { Movement } from "@/src/hooks/gate-card";
import { space, useSqueezed } from "@/src/theme";
import { BanNotice } from "./BanNotice";
import { useSteady } from "./steady";

interface Props {
  pass: Pass;
  visitor: Visitor;
  now: Date;
  disabled: boolean;
  onMove: (movement: Movement) => void;
}

function whereabouts(visitor: Visitor, zone: string, now: Date): string {
  const { canEnter, checkedInAt, checkedOutAt, checkedInByName } = visitor;
  if (checkedInAt && !checkedOutAt) {
    return `In at ${gateTime(checkedInAt, zone, now)}, by ${checkedInByName}`;
  }
  const left = checkedOutAt && `Left at ${gateTime(checkedOutAt, zone, now)}`;
  return dotted(canEnter ? "Can enter" : null, left);
}

/**
 * One of several visitors. Its state always takes one line and its button one width, so a tap
 * changes no row's height.
 */
export function VisitorRow({ pass, visitor, now, disabled, onMove }: Props): ReactNode {
  const { name, vehiclePlate, ban, canEnter } = visitor;
  const { fontScale } = useWindowDimensions();
  const squeezed = useSqueezed();
  const way = isInside(visitor) ? "out" : "in";
  const steady = useSteady(way);
  const line = whereabouts(visitor, pass.timeZone, now);
  const movable = canEnter || way === "out";
  const label = movable ? `Check ${way}` : "Left";
  return (
    <View style={[styles.visitor, !!ban && styles.banned]}>
      <View style={squeezed ? styles.stacked : styles.row}>
        <View style={!squeezed && styles.who}>
          <Text variant="cardTitle" tone={ban ? "danger" : "ink"}>
            {name}
          </Text>
          {!!vehiclePlate && <Text variant="code">{vehiclePlate}</Text>}
          {!!line && (
            <Text variant="small" tone={canEnter ? "good" : "soft"} numberOfLines={1}>
              {line}
            </Text>
          )}
        </View>
        {!!line && (
          <Button
            label={label}
            aria-label={`${label} ${name}`}
            variant={way === "in" ? "tonal" : "outlined"}
            disabled={disabled || !steady || !movable}
            onPress={() => onMove({ way, passId: pass.id, visitors: [visitor] })}
            style={[styles.button, !squeezed && { width: 28 + 76 * fontScale }]}
          />
        )}
      </View>
      <BanNotice pass={pass} visitor={visitor} />
    </View>
  );
}

const styles = StyleSheet.create({
  visitor: { gap: 6, justifyContent: "center", minHeight: 36 },
  banned: { paddingVertical: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  stacked: { gap: space.sm, paddingBottom: 6 },
  who: { flex: 1 },
  button: { minHeight: 56, paddingHorizontal: space.sm },
});
