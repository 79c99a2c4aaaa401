import { openURL } from "expo-linking";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { dotted } from "@/domain/gate/wording";
import { visitorsTitle } from "@/domain/passes/wording";
import { WALK_IN_LABELS, walkInState } from "@/domain/walk-ins/rules";
import type { WalkIn, WalkInState } from "@/domain/walk-ins/types";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { Icon } from "@/src/components/Icon";
import { IconButton } from "@/src/components/IconButton";
import { Tap } from "@/src/components/Tap";
import { Text } from "@/src/components/Text";
import { showToast } from "@/src/components/toast";
import { type IconName, radius, space, type Tone, useSqueezed, useTheme } from "@/src/theme";
import { TimeLeftText } from "./TimeLeft";
import { WalkInDetails } from "./WalkInDetails";

export const WALK_IN_LOOKS: Record<WalkInState, { tone: Tone; icon: IconName }> = {
  confirmed: { tone: "good", icon: "check-circle" },
  waiting: { tone: "warn", icon: "clock" },
  declined: { tone: "danger", icon: "close-circle" },
  unanswered: { tone: "quiet", icon: "help-circle" },
  closed: { tone: "quiet", icon: "minus-circle-outline" },
};
const BANNED = { tone: "danger", icon: "cancel" } as const;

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
  const squeezed = useSqueezed();
  const [chosen, choose] = useState<boolean>();
  const name = visitorsTitle(visitors);
  const state = walkInState(walkIn);
  const waiting = state === "waiting";
  const unfolded = chosen ?? (alone && waiting);
  const banned = visitors.some(({ ban }) => ban);
  const { tone, icon } = banned ? BANNED : WALK_IN_LOOKS[state];
  const openPass = state === "confirmed" && !banned && (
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
                {dotted(banned ? "Banned" : null, WALK_IN_LABELS[state])}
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
