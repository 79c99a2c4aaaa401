import { openURL } from "expo-linking";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { dotted } from "@/domain/common/text";
import { visitorsTitle } from "@/domain/passes/wording";
import { WALK_IN_LABELS, walkInState } from "@/domain/walk-ins/rules";
import type { WalkIn } from "@/domain/walk-ins/types";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { Icon } from "@/src/components/Icon";
import { IconButton } from "@/src/components/IconButton";
import { Tap } from "@/src/components/Tap";
import { Text } from "@/src/components/Text";
import { showToast } from "@/src/components/toast";
import { radius, space, useCramped, useSqueezed, useTheme } from "@/src/theme";
import { glanceAt, WALK_IN_LOOKS } from "./looks";
import { TimeLeftText } from "./TimeLeft";
import { WalkInDetails } from "./WalkInDetails";

function dial(phone: string): void {
  openURL(`tel:${phone}`).catch(() => showToast("This device can't make calls", { tone: "warn" }));
}

interface Props {
  walkIn: WalkIn;
  /** No other request is open, so there is room to show unasked what can be done about this one. */
  alone: boolean;
  onOpen: () => void;
}

/** A request in two lines, with its next step at the right. A tap unfolds the rest. */
export function WalkInRow({ walkIn, alone, onOpen }: Props): ReactNode {
  const { visitors, hostName, hostPhone, unitLabel } = walkIn;
  const { colors } = useTheme();
  const cramped = useCramped();
  const squeezed = useSqueezed();
  const [chosen, choose] = useState<boolean>();
  const name = visitorsTitle(visitors);
  const state = walkInState(walkIn);
  const waiting = state === "waiting";
  const unfolded = chosen ?? (alone && waiting && !cramped);
  const glance = glanceAt(walkIn);
  const { tone, icon } = WALK_IN_LOOKS[glance];
  const openPass = glance === "confirmed" && (
    <Button
      variant="good"
      size="small"
      label="Open pass"
      onPress={onOpen}
      style={squeezed && styles.beneath}
    />
  );

  return (
    <Card
      aria-label={name}
      style={[
        styles.card,
        tone === "good" && { borderColor: colors.goodInk },
        tone === "danger" && { backgroundColor: colors.dangerTint, borderColor: colors.dangerTint },
      ]}
    >
      <View style={styles.row}>
        <Tap aria-expanded={unfolded} onPress={() => choose(!unfolded)} style={styles.summary}>
          <Icon name={icon} size={28} tone={tone} />
          <View style={styles.words}>
            <Text variant="cardTitle" numberOfLines={unfolded ? undefined : 1}>
              {name}
            </Text>
            <Text variant="small" tone="soft">
              <Text variant="label" tone={tone}>
                {dotted(glance === "banned" ? "Banned" : null, WALK_IN_LABELS[state])}
              </Text>
              {waiting && " · "}
              {waiting && <TimeLeftText until={walkIn.endAt} />}
              {!!unitLabel && ` · ${unitLabel}`}
            </Text>
          </View>
          <Icon name={unfolded ? "chevron-up" : "chevron-down"} />
        </Tap>
        {!!hostPhone && !squeezed && (
          <IconButton
            icon="phone"
            label={`Call ${hostName}`}
            tinted
            onPress={() => dial(hostPhone)}
          />
        )}
        {!squeezed && openPass}
      </View>
      {unfolded && (
        <WalkInDetails walkIn={walkIn}>
          {!!hostPhone && squeezed && (
            <Button
              variant="tonal"
              icon="phone"
              label="Call"
              aria-label={`Call ${hostName}`}
              onPress={() => dial(hostPhone)}
            />
          )}
        </WalkInDetails>
      )}
      {squeezed && openPass}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { flexDirection: "row", alignItems: "center", paddingRight: 5 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 54,
    padding: 6,
    paddingLeft: 10,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  beneath: { margin: space.sm, marginTop: 0 },
});
